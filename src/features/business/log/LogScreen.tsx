import { useState, type ReactNode } from 'react';

import { CHARGE, CHARGE_KINDS, EXPENSE, EXPENSE_KINDS, jobIdOf, TRIP } from '@/core/model/business';
import { formatDate, formatMoney } from '@/core/model/display';
import type { Item, ItemKind } from '@/core/model/items';
import { ActionRow, Button, ListGroup, ListRow, Screen, Section } from '@/design';
import { goBack } from '@/navigation/go-back';
import { openJob } from '@/navigation/open-job';
import { useJournalIfPhone } from '@/providers/journal';

import { ExpenseSheet } from './ExpenseSheet';
import { TripRow, TripSheet } from './TripSheet';
import { ChargeSheet } from '../jobs/ChargeSheet';
import { AmountRow, joined, Loaded, MoreRow } from '../parts';
import { useBusiness } from '../useBusiness';

const FIRST_SHOWN = 4;

interface LatestProps<Value extends Item> {
  title: string;
  kind: ItemKind<Value>;
  addLabel: string;
  onAdd?(): void;
  children(value: Value): ReactNode;
}

function Latest<Value extends Item>({ title, kind, addLabel, onAdd, children }: LatestProps<Value>) {
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const latest = useBusiness(kind.name, limit, ({ items }) => items.list(kind, { descending: true, limit }));
  return (
    <Loaded query={latest}>
      {({ items, more }) => (
        <Section title={title}>
          <ListGroup>
            {onAdd && (
              <ActionRow>
                <Button label={addLabel} icon="add" variant="text" onPress={onAdd} />
              </ActionRow>
            )}
            {!onAdd && items.length === 0 && <ListRow label="None yet" detail="Add them on your phone." />}
            {items.map(children)}
            {more && <MoreRow shown={limit} onShow={setLimit} />}
          </ListGroup>
        </Section>
      )}
    </Loaded>
  );
}

export function LogScreen() {
  const onPhone = !!useJournalIfPhone();
  const [sheet, setSheet] = useState<ReactNode>();
  const onClose = () => setSheet(undefined);
  const opens = (next: ReactNode) => (onPhone ? () => setSheet(next) : undefined);
  return (
    <Screen title="Trips and expenses" subtitle="Besides what your entries hold" onBack={goBack}>
      <Latest title="Trips" kind={TRIP} addLabel="Add a trip" onAdd={opens(<TripSheet onClose={onClose} />)}>
        {(trip) => (
          <TripRow key={trip.id} trip={trip} onPress={opens(<TripSheet trip={trip} onClose={onClose} />)} />
        )}
      </Latest>
      <Latest
        title="Expenses"
        kind={EXPENSE}
        addLabel="Add an expense"
        onAdd={opens(<ExpenseSheet onClose={onClose} />)}
      >
        {(expense) => (
          <AmountRow
            key={expense.id}
            label={EXPENSE_KINDS[expense.kind]}
            detail={joined(formatDate(expense.date), expense.paidTo)}
            amount={formatMoney(expense.cents)}
            onPress={opens(<ExpenseSheet expense={expense} onClose={onClose} />)}
          />
        )}
      </Latest>
      <Latest
        title="Charges"
        kind={CHARGE}
        addLabel="Add a cancellation fee"
        onAdd={opens(<ChargeSheet onClose={onClose} />)}
      >
        {(charge) => (
          <AmountRow
            key={charge.id}
            label={CHARGE_KINDS[charge.kind]}
            detail={joined(formatDate(charge.date), charge.note)}
            amount={formatMoney(charge.cents)}
            onPress={() => openJob(jobIdOf(charge))}
          />
        )}
      </Latest>
      {sheet}
    </Screen>
  );
}
