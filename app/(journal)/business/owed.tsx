export { OwedScreen as default } from '@/features/business/jobs/OwedScreen';
