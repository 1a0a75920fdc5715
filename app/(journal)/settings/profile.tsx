export { ProfileScreen as default } from '@/features/setup/ProfileScreen';
