export { ReaderScreen as default } from '@/features/recording/thumbprint/ReaderScreen';
