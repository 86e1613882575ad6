export { ReviewScreen as default } from '@/components/queue/ReviewScreen';
