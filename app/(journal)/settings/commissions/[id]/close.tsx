export { CloseScreen as default } from '@/features/settings/commissions/CloseScreen';
