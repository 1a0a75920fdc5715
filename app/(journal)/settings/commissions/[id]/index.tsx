export { CommissionScreen as default } from '@/features/settings/commissions/CommissionScreen';
