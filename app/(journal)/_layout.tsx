export { JournalLayout as default } from '@/features/shell/JournalLayout';
export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen';
