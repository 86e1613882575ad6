export { CategoryScreen as default } from '@/components/catalogue/CategoryScreen';
