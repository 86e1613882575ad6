export { AnnouncementScreen as default } from '@/components/announcements/AnnouncementScreen';
