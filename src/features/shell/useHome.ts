import { useAccountState } from '@/providers/account';

/** Where a way back leads. */
export const useHome = () =>
  useAccountState().status === 'open'
    ? { path: '/', label: 'Back to the journal' }
    : { path: '/sign-in', label: 'Back to sign in' };
