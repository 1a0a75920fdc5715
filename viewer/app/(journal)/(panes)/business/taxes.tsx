export { TaxYearScreen as default } from '@/features/viewer/later';
