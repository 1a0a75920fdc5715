export { LogScreen as default } from '@/features/viewer/later';
