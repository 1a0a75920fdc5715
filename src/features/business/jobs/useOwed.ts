import { owedCents } from '@/core/rules/business/balance';
import { readClients } from '@/core/rules/business/books';
import { debtsOf } from '@/core/rules/business/owed';
import { useToday } from '@/providers/useNow';

import { useBusiness } from '../useBusiness';

export function useOwed() {
  const today = useToday();
  return useBusiness('owed', today, async (books) => {
    const [unsettled, clients] = [await books.jobs.unsettled(), await readClients(books)];
    const overpaid = unsettled
      .filter((file) => owedCents(file) < 0)
      .map((file) => ({ file, client: clients.of(file.job) }));
    return { debts: debtsOf(unsettled, clients, today), overpaid };
  });
}
