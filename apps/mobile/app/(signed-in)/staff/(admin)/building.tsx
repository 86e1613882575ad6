export { BuildingScreen as default } from '@/components/admin/BuildingScreen';
