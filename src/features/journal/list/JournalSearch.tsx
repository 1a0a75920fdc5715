import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { LIMITS } from '@/core/limits';
import { chosenIn, type OwnChoices } from '@/core/model/filters';
import type { EntryFilter } from '@/core/model/source';
import { formatDateRange } from '@/core/rules/typing/date-range';
import { Chip, Column, IconButton, Row, SearchField, SPACE } from '@/design';
import { useOwnChoices } from '@/providers/commissions';

import { FilterSheet } from './FilterSheet';

export interface JournalSearchProps {
  filter: EntryFilter;
  onFilter(filter: EntryFilter): void;
}

/** Each filter that is on, and the change that takes it off. */
function chipsOf(
  filter: EntryFilter,
  own?: OwnChoices,
): { label: string; name: string; cleared: EntryFilter }[] {
  const facets = chosenIn(filter, own).map((facet) => ({ ...facet, cleared: { [facet.key]: undefined } }));
  const dates = {
    label: 'dates',
    name: formatDateRange(filter),
    cleared: { from: undefined, to: undefined },
  };
  return filter.from || filter.to ? [dates, ...facets] : facets;
}

export const isFiltered = (filter: EntryFilter): boolean => !!filter.text || chipsOf(filter).length > 0;

export const JournalSearch = memo(function JournalSearch({ filter, onFilter }: JournalSearchProps) {
  const [filtering, setFiltering] = useState(false);
  const chips = chipsOf(filter, useOwnChoices());
  return (
    <Column gap="sm" style={styles.search}>
      <SearchField
        label="Search the journal"
        placeholder="Search the journal"
        maxLength={LIMITS.fieldCharacters}
        value={filter.text ?? ''}
        onChangeText={(text) => onFilter({ ...filter, text })}
        trailing={
          <IconButton
            label="Filter"
            icon={chips.length > 0 ? 'options' : 'options-outline'}
            ink="accent"
            onPress={() => setFiltering(true)}
          />
        }
      />
      {chips.length > 0 && (
        <Row wrap>
          {chips.map(({ label, name, cleared }) => (
            <Chip
              key={label}
              label={name}
              aria-label={`Clear the ${label.toLowerCase()} ${name}`}
              icon="close"
              onPress={() => onFilter({ ...filter, ...cleared })}
            />
          ))}
        </Row>
      )}
      {filtering && <FilterSheet filter={filter} onApply={onFilter} onClose={() => setFiltering(false)} />}
    </Column>
  );
});

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
