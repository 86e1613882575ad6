export { ServiceEditor as default } from '@/components/service-editor/ServiceEditor';
