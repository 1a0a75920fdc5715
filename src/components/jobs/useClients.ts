import { useMemo } from 'react';

import { CLIENT } from '@/core/model/business';
import { clientsFrom, type Clients } from '@/core/rules/business/clients';
import { useItems } from '@/providers/items';

export function useClients(): Clients | undefined {
  const { data } = useItems(CLIENT);
  return useMemo(() => data && clientsFrom(data.items), [data]);
}
