export { AppStack as default } from '@/components/navigation/AppStack';
