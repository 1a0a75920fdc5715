import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { useRestoring } from '@/features/journal/list/StillRestoring';
import { readFirstPage } from '@/features/journal/list/useEntrySummaries';
import { usePreview } from '@/providers/journal';

import { Opening } from './Opening';

/**
 * Holds the screens back for one read of the phone's own store. The lock then asks for the notary without waiting
 * for them to be drawn, and the Journal is drawn once, with its entries. A restore's first page is not waited for.
 */
export function AfterFirstPage({ children }: { children: ReactNode }) {
  const queries = useQueryClient();
  const source = usePreview();
  const [mayShow, setMayShow] = useState(useRestoring());
  useEffect(() => {
    if (!mayShow) void readFirstPage(queries, source).then(() => setMayShow(true));
  }, [mayShow, queries, source]);
  return mayShow ? children : <Opening />;
}
