export { PasswordScreen as default } from '@/features/account/security/PasswordScreen';
