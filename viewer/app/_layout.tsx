export { ViewerLayout as default } from '@/features/viewer/ViewerLayout';
