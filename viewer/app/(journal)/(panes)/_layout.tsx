export { JournalPanes as default } from '@/features/viewer/later';
