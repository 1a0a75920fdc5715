import { queryOptions } from '@tanstack/react-query';

import type { Preview } from '@/core/model/source';

export const entryQuery = (source: Preview, id: string) =>
  queryOptions({ queryKey: ['entries', 'one', id], queryFn: async () => (await source.entry(id)) ?? null });
