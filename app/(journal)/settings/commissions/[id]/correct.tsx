export { CorrectScreen as default } from '@/features/settings/commissions/TermScreens';
