export { PasteScreen as default } from '@/features/business/orders/PasteScreen';
