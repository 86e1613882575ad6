export { TeamsScreen as default } from '@/components/catalogue-editor/TeamsScreen';
