export { RenewScreen as default } from '@/features/settings/commissions/TermScreens';
