export { AddStateScreen as default } from '@/features/settings/commissions/AddStateScreen';
