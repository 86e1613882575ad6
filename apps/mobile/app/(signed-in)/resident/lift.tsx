export { LiftScreen as default } from '@/components/lift/LiftScreen';
