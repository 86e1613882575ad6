export { EventEditor as default } from '@/components/community/EventEditor';
