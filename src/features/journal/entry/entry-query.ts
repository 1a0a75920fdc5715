import { queryOptions } from '@tanstack/react-query';

import type { JournalSource } from '@/core/model/source';

export const entryQuery = (source: JournalSource, id: string) =>
  queryOptions({ queryKey: ['entries', 'one', id], queryFn: async () => (await source.entry(id)) ?? null });
