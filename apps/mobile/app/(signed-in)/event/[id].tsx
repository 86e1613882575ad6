export { EventScreen as default } from '@/components/community/EventScreen';
