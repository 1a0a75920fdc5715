export { RequestsScreen as default } from '@/features/journal/requests/RequestsScreen';
