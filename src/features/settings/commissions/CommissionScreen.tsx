import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import { removeCommission } from '@/core/account/commissions';
import { commissionIn } from '@/core/model/commissions';
import { formatCount, formatDate, formatMoney } from '@/core/model/display';
import type { Journal } from '@/core/model/journal';
import { NO_TOTALS } from '@/core/rules/business/totals';
import { choiceFor, stateName } from '@/core/rules/commission';
import { ListGroup, ListRow, Screen, useConfirm, ValueRow } from '@/design';
import { goBack } from '@/navigation/go-back';
import { useWhileHere } from '@/navigation/useWhileHere';
import { useCommissions } from '@/providers/commissions';
import { useJournal, useSyncStatus } from '@/providers/journal';
import { useShowFailure } from '@/providers/useShowFailure';

import { forCommission, type AboutCommission } from './route-commission';

export const CommissionScreen = forCommission(Commission);

/** Null when it has no entry, not even a void one. */
async function totalsUnder(journal: Journal, id: string) {
  const { items } = await journal.summaries({ commission: id }, { order: 'newest', limit: 1 });
  const totals = (await journal.commissionTotals({})).find(({ commissionId }) => commissionId === id);
  return items.length > 0 ? (totals ?? NO_TOTALS) : null;
}

function Commission({ commission }: AboutCommission) {
  const { id, fullName, state, commissionNo, commissionExpiry, startsOn, closed } = commission;
  const journal = useJournal();
  const held = useCommissions();
  const confirm = useConfirm();
  const showFailure = useShowFailure();
  const leave = useWhileHere(goBack);
  const restoring = useSyncStatus((status) => !!status.restoring);
  const { data: totals } = useQuery({
    queryKey: ['entries', 'commission', id],
    queryFn: () => totalsUnder(journal, id),
  });
  const open = (page: string) => () => router.navigate(`/settings/commissions/${id}/${page}`);
  const isLatest = commissionIn(held, state)?.id === id;
  const isOnlyOne = held.every((one) => one.id === id || one.fromEntries);

  async function remove() {
    const sure = await confirm({
      title: 'Remove this commission?',
      message: 'No entry was made under it. Remove it only if you entered it by mistake.',
      confirmLabel: 'Remove',
      risky: true,
    });
    if (sure) await removeCommission(journal, id).then(leave, showFailure);
  }

  return (
    <Screen
      narrow
      title={stateName(commission)}
      subtitle={commission.open ? 'Current commission' : 'Earlier commission'}
      onBack={goBack}
    >
      <ListGroup>
        <ValueRow label="Name" value={fullName} />
        <ValueRow label="Number" value={commissionNo} placeholder="None" />
        {startsOn && <ValueRow label="First day" value={formatDate(startsOn)} />}
        <ValueRow
          label="Expiration date"
          value={commissionExpiry && formatDate(commissionExpiry)}
          placeholder="None"
        />
        {closed && <ValueRow label="Last day in office" value={formatDate(closed.on)} />}
      </ListGroup>
      {totals && (
        <ListGroup>
          <ListRow
            icon="book-outline"
            label="Its entries"
            detail={`${formatCount(totals.entries, 'entry', 'entries')} · ${formatMoney(totals.feeCents)} in notarial fees`}
            onPress={() =>
              router.dismissTo({
                pathname: '/',
                params: { commission: choiceFor(held, commission), only: 'commission' },
              })
            }
          />
        </ListGroup>
      )}
      <ListGroup>
        {commission.open && (
          <ListRow icon="refresh-outline" label="Renew" detail="For your next term" onPress={open('renew')} />
        )}
        {!commission.fromEntries && (
          <ListRow icon="pencil" label="Correct details" onPress={open('correct')} />
        )}
        {(isLatest || closed) && (
          <ListRow
            icon="exit-outline"
            label={closed ? 'Closing papers' : 'Close this commission'}
            detail={
              closed
                ? 'The statement, the journal and what to do with them'
                : 'If you retire, resign or move away'
            }
            onPress={open('close')}
          />
        )}
        {totals === null && !isOnlyOne && !restoring && (
          <ListRow icon="trash-outline" tone="danger" label="Remove" onPress={remove} />
        )}
      </ListGroup>
    </Screen>
  );
}
