export { TitlePageScreen as default } from '@/features/settings/setup/TitlePageScreen';
