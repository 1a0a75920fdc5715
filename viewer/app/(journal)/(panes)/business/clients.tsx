export { ClientsScreen as default } from '@/features/viewer/later';
