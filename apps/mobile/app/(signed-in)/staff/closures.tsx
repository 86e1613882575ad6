export { ClosuresScreen as default } from '@/components/catalogue-editor/ClosuresScreen';
