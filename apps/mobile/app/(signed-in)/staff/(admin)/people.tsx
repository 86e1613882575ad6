export { PeopleScreen as default } from '@/components/admin/PeopleScreen';
