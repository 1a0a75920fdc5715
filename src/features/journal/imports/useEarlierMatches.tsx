import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { breather } from '@/core/breather';
import { explain } from '@/core/errors';
import type { EntryFilter } from '@/core/model/source';
import { searchEarlier } from '@/core/rules/imports/search';
import { ActionRow, Banner, Button, ListGroup, Section, SPACE } from '@/design';
import { useSource } from '@/providers/journal';
import { useServices } from '@/providers/services';

import { BookRow } from './BookRow';
import { ImportedRows } from './ImportedRows';

const ROWS_AT_A_TIME = 20;

/** What a search finds outside the ledger. `books` go above its entries, and `rows` below. */
export function useEarlierMatches(filter: EntryFilter | undefined) {
  const { items } = useSource();
  const { clock } = useServices();
  const sought = JSON.stringify(filter);
  const [extended, setExtended] = useState({ sought, limit: ROWS_AT_A_TIME });
  const limit = extended.sought === sought ? extended.limit : ROWS_AT_A_TIME;
  const search = useQuery({
    queryKey: ['items', 'earlier matches', filter, limit],
    enabled: !!items && !!filter,
    queryFn({ signal }) {
      const breathe = breather(clock);
      const goOn = () => (signal.aborted ? Promise.reject(new Error('Replaced')) : breathe());
      return items && filter && searchEarlier(items, filter, limit, goOn);
    },
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });

  const { books = [], rows = [], more } = (filter && search.data) ?? {};
  const failure = search.error && (
    <Banner
      tone="warning"
      title="Earlier journals weren’t searched"
      message={explain(search.error)}
      action={{ label: 'Search them', onPress: () => void search.refetch() }}
    />
  );
  return {
    searching: search.isFetching && (search.isPending || search.isPlaceholderData),
    books: books.length > 0 && (
      <View style={styles.section}>
        <Section title="On paper in these dates">
          <ListGroup>
            {books.map((book) => (
              <BookRow key={book.id} book={book} />
            ))}
          </ListGroup>
        </Section>
      </View>
    ),
    rows:
      failure ??
      (rows.length > 0 && (
        <View style={styles.section}>
          <Section title="From earlier journals">
            <ImportedRows marked rows={rows}>
              {more && (
                <ActionRow>
                  <Button
                    variant="text"
                    label="Show more"
                    onPress={() => setExtended({ sought, limit: limit + 2 * ROWS_AT_A_TIME })}
                  />
                </ActionRow>
              )}
            </ImportedRows>
          </Section>
        </View>
      )),
  };
}

const styles = StyleSheet.create({ section: { paddingTop: SPACE.sm } });
