export { MoveScreen as default } from '@/components/booking/MoveScreen';
