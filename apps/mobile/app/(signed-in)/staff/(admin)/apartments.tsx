export { ApartmentsScreen as default } from '@/components/admin/ApartmentsScreen';
