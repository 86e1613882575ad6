export { ReportScreen as default } from '@/components/issues/ReportScreen';
