import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { DateRangeSheet } from '@/components/fields/DateRangeSheet';
import { LIMITS } from '@/core/limits';
import type { DateRange } from '@/core/model/source';
import { formatDateRange } from '@/core/rules/typing/date-range';
import { Chip, Column, IconButton, Row, SearchField, SPACE } from '@/design';

export interface JournalSearchProps {
  text: string;
  onText(text: string): void;
  range: DateRange;
  onRange(range: DateRange): void;
}

export const ALL_DATES: DateRange = { from: undefined, to: undefined };

export function JournalSearch({ text, onText, range, onRange }: JournalSearchProps) {
  const [choosingDates, setChoosingDates] = useState(false);
  const dates = (range.from || range.to) && formatDateRange(range);
  return (
    <Column gap="sm" style={styles.search}>
      <SearchField
        label="Search the journal"
        placeholder="Search the journal"
        maxLength={LIMITS.fieldCharacters}
        value={text}
        onChangeText={onText}
        trailing={
          <IconButton
            label="Date range"
            icon={dates ? 'options' : 'options-outline'}
            ink="accent"
            onPress={() => setChoosingDates(true)}
          />
        }
      />
      {!!dates && (
        <Row>
          <Chip
            label={dates}
            aria-label={`Clear the dates ${dates}`}
            icon="close"
            onPress={() => onRange(ALL_DATES)}
          />
        </Row>
      )}
      {choosingDates && (
        <DateRangeSheet range={range} onApply={onRange} onClose={() => setChoosingDates(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
