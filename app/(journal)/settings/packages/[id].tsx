export { PackageScreen as default } from '@/features/packages/PackageScreen';
