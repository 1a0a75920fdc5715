export { PasswordScreen as default } from '@/features/security/PasswordScreen';
