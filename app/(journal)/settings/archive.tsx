export { PhoneArchiveScreen as default } from '@/features/archive/phone-screens';
