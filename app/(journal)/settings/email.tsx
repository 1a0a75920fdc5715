export { EmailScreen as default } from '@/features/account/email/EmailScreen';
