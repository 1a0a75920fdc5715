export { ReaderScreen as default } from '@/features/thumbprint/ReaderScreen';
