import { useCallback } from 'react';

import { explain } from '@/core/errors';
import { useToast } from '@/design';

export function useShowFailure(): (error: unknown) => void {
  const toast = useToast();
  return useCallback((error) => toast(explain(error), { failed: true }), [toast]);
}
