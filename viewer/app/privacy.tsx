export { PrivacyScreen as default } from '@/features/viewer/later';
