export { UnlockJournalScreen as default } from '@/features/account/auth/UnlockJournalScreen';
