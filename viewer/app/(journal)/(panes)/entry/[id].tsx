export { EntryPage as default } from '@/features/viewer/later';
