export { EarlierJournalsScreen as default } from '@/features/settings/imports/EarlierJournalsScreen';
