import { PAYMENT, PAYMENT_METHODS, type Client } from '@/core/model/business';
import { formatMoney, today } from '@/core/model/display';
import type { JobFile } from '@/core/model/jobs';
import { owedCents } from '@/core/rules/business/balance';
import { paymentsFor, type Received } from '@/core/rules/business/owed';
import { useToast } from '@/design';
import { useJournal } from '@/providers/journal';
import { usePhone } from '@/providers/services';
import { useShowFailure } from '@/providers/useShowFailure';

export function usePayments() {
  const { items, jobs } = useJournal();
  const { clock, cryptography, haptics } = usePhone();
  const toast = useToast();
  const showFailure = useShowFailure();

  async function record(files: JobFile[], received: Received) {
    const payments = paymentsFor(files, received, cryptography.randomId);
    await items.saveAll(PAYMENT, payments);
    haptics.play('success');
    const ids = payments.map(({ id }) => id);
    const what = `${received.cents < 0 ? 'Refunded' : 'Paid'} ${formatMoney(Math.abs(received.cents))}`;
    toast(`${what} · ${PAYMENT_METHODS[received.method]}`, {
      action: { label: 'Undo', onPress: () => void items.remove(PAYMENT, ids).catch(showFailure) },
    });
  }

  /** Whatever is owed by now, today, in the way that the client usually pays. */
  async function markPaid(id: string, client?: Client) {
    const file = await jobs.find(id);
    if (file && owedCents(file) > 0)
      await record([file], { date: today(clock), cents: owedCents(file), method: client?.method ?? 'other' });
  }

  return { record, markPaid: (id: string, client?: Client) => markPaid(id, client).catch(showFailure) };
}
