export { PackageScreen as default } from '@/features/settings/packages/PackageScreen';
