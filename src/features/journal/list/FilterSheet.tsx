import { useState } from 'react';

import { DateRangeSheet } from '@/components/fields/DateRangeSheet';
import { FACET_KEYS, FACETS, type FacetChoice, type FacetKey, type OwnChoices } from '@/core/model/filters';
import type { EntryFilter } from '@/core/model/source';
import { ChoiceRow, ListGroup } from '@/design';
import { useOwnChoices } from '@/providers/commissions';

const ANY = '';

interface FacetRowProps {
  facet: FacetKey;
  own: OwnChoices;
  value?: string;
  onChange(value?: string): void;
}

/** Absent where there is nothing to choose from. */
export function FacetRow({ facet, own, value = ANY, onChange }: FacetRowProps) {
  const choices = own[facet] ?? FACETS[facet].choices;
  if (Object.keys(choices).length === 0) return null;
  return (
    <ChoiceRow<string>
      label={FACETS[facet].label}
      options={{ [ANY]: 'Any', ...choices }}
      value={value}
      onChange={(picked) => onChange(picked || undefined)}
    />
  );
}

interface FilterSheetProps {
  filter: EntryFilter;
  onApply(filter: EntryFilter): void;
  onClose(): void;
}

export function FilterSheet({ filter, onApply, onClose }: FilterSheetProps) {
  const [choice, setChoice] = useState<FacetChoice>(filter);
  const own = useOwnChoices();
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
          <FacetRow
            key={key}
            facet={key}
            own={own}
            value={choice[key]}
            onChange={(value) => setChoice({ ...choice, [key]: value })}
          />
        ))}
      </ListGroup>
    </DateRangeSheet>
  );
}
