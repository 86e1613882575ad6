export { BookingScreen as default } from '@/components/booking/BookingScreen';
