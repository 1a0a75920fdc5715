export { PaywallScreen as default } from '@/features/account/subscription/PaywallScreen';
