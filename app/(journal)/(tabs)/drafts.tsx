export { DraftsScreen as default } from '@/features/recording/drafts/DraftsScreen';
