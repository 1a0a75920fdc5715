export { TaxYearScreen as default } from '@/features/business/taxes/TaxYearScreen';
