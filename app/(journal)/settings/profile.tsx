export { ProfileScreen as default } from '@/features/settings/commissions/ProfileScreen';
