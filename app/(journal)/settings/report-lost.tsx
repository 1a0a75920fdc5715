export { ReportLostScreen as default } from '@/features/account/lost/ReportLostScreen';
