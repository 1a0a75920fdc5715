export { UnlockJournalScreen as default } from '@/features/auth/UnlockJournalScreen';
