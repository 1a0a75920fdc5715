export { RequestScreen as default } from '@/features/journal/requests/RequestScreen';
