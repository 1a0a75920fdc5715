export { CheckPage as default } from '@/features/viewer/later';
