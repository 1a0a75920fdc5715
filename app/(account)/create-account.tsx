export { CreateAccountScreen as default } from '@/features/account/auth/CreateAccountScreen';
