export { VerifyPage as default } from '@/features/viewer/later';
