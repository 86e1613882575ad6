export { GroupEditor as default } from '@/components/community/GroupEditor';
