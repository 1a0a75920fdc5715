export { OwedScreen as default } from '@/features/viewer/later';
