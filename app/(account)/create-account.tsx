export { CreateAccountScreen as default } from '@/features/auth/CreateAccountScreen';
