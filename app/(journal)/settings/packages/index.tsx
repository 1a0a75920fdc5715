export { PackagesScreen as default } from '@/features/settings/packages/PackagesScreen';
