export { JournalScreen as default } from '@/features/journal/list/JournalScreen';
