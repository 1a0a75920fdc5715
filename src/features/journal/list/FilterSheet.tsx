import { useState } from 'react';

import { DateRangeSheet } from '@/components/fields/DateRangeSheet';
import { FACET_KEYS, FACETS, type FacetChoice } from '@/core/model/filters';
import type { EntryFilter } from '@/core/model/source';
import { ChoiceRow, ListGroup } from '@/design';

const ANY = '';

interface FilterSheetProps {
  filter: EntryFilter;
  onApply(filter: EntryFilter): void;
  onClose(): void;
}

export function FilterSheet({ filter, onApply, onClose }: FilterSheetProps) {
  const [choice, setChoice] = useState<FacetChoice>(filter);
  return (
    <DateRangeSheet
      title="Filter"
      range={filter}
      onApply={(range) => onApply({ ...filter, ...choice, ...range })}
      onClear={() => onApply({ text: filter.text })}
      onClose={onClose}
    >
      <ListGroup>
        {FACET_KEYS.map((key) => (
          <ChoiceRow<string>
            key={key}
            label={FACETS[key].label}
            options={{ [ANY]: 'Any', ...FACETS[key].choices }}
            value={choice[key] ?? ANY}
            onChange={(value) => setChoice({ ...choice, [key]: value || undefined })}
          />
        ))}
      </ListGroup>
    </DateRangeSheet>
  );
}
