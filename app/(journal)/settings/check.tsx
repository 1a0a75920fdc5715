export { PhoneCheckScreen as default } from '@/features/journal/archive/phone-screens';
