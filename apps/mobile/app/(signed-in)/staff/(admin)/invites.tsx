export { InvitesScreen as default } from '@/components/admin/InvitesScreen';
