export { AccountLayout as default } from '@/features/shell/AccountLayout';
export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen';
