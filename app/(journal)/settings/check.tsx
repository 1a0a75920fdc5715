export { PhoneCheckScreen as default } from '@/features/archive/phone-screens';
