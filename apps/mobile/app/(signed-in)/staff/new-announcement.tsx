export { AnnouncementEditor as default } from '@/components/announcements/AnnouncementEditor';
