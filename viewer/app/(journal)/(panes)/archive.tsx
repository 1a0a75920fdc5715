export { ArchivePage as default } from '@/features/viewer/later';
