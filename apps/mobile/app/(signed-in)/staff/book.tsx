export { BookForResidentScreen as default } from '@/components/queue/BookForResidentScreen';
