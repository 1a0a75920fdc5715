export { BusinessPage as default } from '@/features/viewer/later';
