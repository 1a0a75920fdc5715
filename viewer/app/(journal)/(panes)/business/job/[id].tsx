export { JobScreen as default } from '@/features/viewer/later';
