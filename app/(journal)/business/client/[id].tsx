export { ClientScreen as default } from '@/features/business/clients/ClientScreen';
