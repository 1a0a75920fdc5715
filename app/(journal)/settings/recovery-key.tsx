export { RecoveryKeyScreen as default } from '@/features/account/security/RecoveryKeyScreen';
