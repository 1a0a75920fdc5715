export { ClientsScreen as default } from '@/features/business/clients/ClientsScreen';
