import { useState } from 'react';

import { DateRangeSheet } from '@/components/fields/DateRangeSheet';
import { chosenIn } from '@/core/model/filters';
import type { DateRange, EntryFilter } from '@/core/model/source';
import { formatDateRange } from '@/core/rules/typing/date-range';
import { ListGroup, ListRow, Sheet, SwitchRow, Text } from '@/design';
import { useOwnChoices } from '@/providers/commissions';

import { PrintActions } from './PrintActions';
import { TitlePageBanner } from './TitlePageBanner';
import { FacetRow } from '../list/FilterSheet';

/** Starts from what the list shows. */
export function JournalPrintSheet({ filter, onClose }: { filter: EntryFilter; onClose(): void }) {
  const text = filter.text?.trim();
  const sought = [
    text && `“${text}”`,
    ...chosenIn({ ...filter, commission: undefined }).map(({ name }) => name),
  ]
    .filter(Boolean)
    .join(' · ');
  const [range, setRange] = useState<DateRange>({ from: filter.from, to: filter.to });
  const own = useOwnChoices();
  const [commission, setCommission] = useState(filter.commission);
  const [searching, setSearching] = useState(true);
  const [choosingDates, setChoosingDates] = useState(false);

  if (choosingDates) {
    return <DateRangeSheet range={range} onApply={setRange} onClose={() => setChoosingDates(false)} />;
  }
  const request = {
    kind: 'journal',
    filter: { ...(searching && { ...filter, text }), ...range, commission },
  } as const;
  return (
    <Sheet
      title="Print the journal"
      onClose={onClose}
      footer={<PrintActions request={request} onDone={onClose} />}
    >
      <Text ink="secondary">
        A title page, then one line for each act, with signatures, thumbprints and corrections. It shows every
        signer’s details.
      </Text>
      <TitlePageBanner commission={commission} />
      <ListGroup>
        <FacetRow facet="commission" own={own} value={commission} onChange={setCommission} />
        <ListRow
          label="Dates"
          detail={formatDateRange(range)}
          icon="calendar-outline"
          onPress={() => setChoosingDates(true)}
        />
        {!!sought && (
          <SwitchRow
            label="Only the search results"
            detail={sought}
            icon="search"
            value={searching}
            onChange={setSearching}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
