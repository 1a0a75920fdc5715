export { PhoneArchiveScreen as default } from '@/features/journal/archive/phone-screens';
