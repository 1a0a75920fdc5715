export { DevicesScreen as default } from '@/features/account/security/DevicesScreen';
