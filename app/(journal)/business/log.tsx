export { LogScreen as default } from '@/features/business/log/LogScreen';
