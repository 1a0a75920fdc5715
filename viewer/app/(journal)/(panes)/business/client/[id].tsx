export { ClientScreen as default } from '@/features/viewer/later';
