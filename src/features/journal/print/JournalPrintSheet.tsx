import { useState } from 'react';

import { DateRangeSheet } from '@/components/fields/DateRangeSheet';
import type { EntryFilter } from '@/core/model/source';
import { formatDateRange } from '@/core/rules/typing/date-range';
import { ListGroup, ListRow, Sheet, SwitchRow, Text } from '@/design';

import { PrintActions } from './PrintActions';
import { TitlePageBanner } from './TitlePageBanner';

/** Starts from what the list shows. */
export function JournalPrintSheet({ filter, onClose }: { filter: EntryFilter; onClose(): void }) {
  const { text: typed, ...listedRange } = filter;
  const text = typed?.trim();
  const [range, setRange] = useState(listedRange);
  const [searching, setSearching] = useState(true);
  const [choosingDates, setChoosingDates] = useState(false);

  if (choosingDates) {
    return <DateRangeSheet range={range} onApply={setRange} onClose={() => setChoosingDates(false)} />;
  }
  const request = { kind: 'journal', filter: { ...range, text: searching ? text : undefined } } as const;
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
      <TitlePageBanner />
      <ListGroup>
        <ListRow
          label="Dates"
          detail={formatDateRange(range)}
          icon="calendar-outline"
          onPress={() => setChoosingDates(true)}
        />
        {!!text && (
          <SwitchRow
            label="Only the search results"
            detail={`“${text}”`}
            icon="search"
            value={searching}
            onChange={setSearching}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
