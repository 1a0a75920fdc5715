export { NoEntryPage as default } from '@/features/viewer/later';
