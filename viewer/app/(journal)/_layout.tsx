export { SessionGate as default } from '@/features/viewer/SessionGate';
