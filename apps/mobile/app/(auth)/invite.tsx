export { InviteScreen as default } from '@/components/account/InviteScreen';
