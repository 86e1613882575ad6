export { ServicesScreen as default } from '@/components/catalogue/ServicesScreen';
