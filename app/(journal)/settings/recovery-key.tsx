export { RecoveryKeyScreen as default } from '@/features/security/RecoveryKeyScreen';
