export { AnnounceScreen as default } from '@/components/announcements/AnnounceScreen';
