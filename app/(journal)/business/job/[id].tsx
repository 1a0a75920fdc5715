export { JobScreen as default } from '@/features/business/jobs/JobScreen';
