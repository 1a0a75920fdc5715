import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import {
  checkReader,
  findReaders,
  PAIRED_READER,
  PRINT_METHOD,
  type Reader,
} from '@/core/capture/reader/pairing';
import { Banner, Button, Column, ListGroup, ListRow, Row, Sheet, Text, useTheme } from '@/design';
import { useJournal } from '@/providers/journal';
import { usePhone } from '@/providers/services';

import { FaultBanner } from './FaultBanner';

const SEARCH_MS = 15_000;

interface PairSheetProps {
  onClose(): void;
  onPaired(reader: Reader): void;
  onOpenSettings(): void;
}

/** Lists the readers nearby, and remembers the one that is chosen. */
export function PairSheet(props: PairSheetProps) {
  const [attempt, setAttempt] = useState(0);
  return (
    <Sheet title="Pair a reader" onClose={props.onClose}>
      <Search key={attempt} onRetry={() => setAttempt(attempt + 1)} {...props} />
    </Sheet>
  );
}

function useNearbyReaders() {
  const { bluetooth, clock } = usePhone();
  const [readers, setReaders] = useState<Reader[]>([]);
  const [ended, setEnded] = useState<{ error?: unknown }>();
  useEffect(() => {
    const search = new AbortController();
    const stopTimer = clock.after(SEARCH_MS, () => {
      search.abort();
      setEnded((earlier) => earlier ?? {});
    });
    findReaders(bluetooth, search.signal, (reader) => setReaders((found) => [...found, reader])).catch(
      (error) => setEnded({ error }),
    );
    return () => {
      stopTimer();
      search.abort();
    };
  }, [bluetooth, clock]);
  return { readers, searching: !ended, error: ended?.error };
}

function Search({ onPaired, onOpenSettings, onRetry }: PairSheetProps & { onRetry(): void }) {
  const phone = usePhone();
  const { device } = useJournal();
  const { readers, searching, error: searchError } = useNearbyReaders();
  const pair = useMutation({
    async mutationFn(reader: Reader) {
      await checkReader(phone, reader.id);
      await device.write(PAIRED_READER, reader);
      await device.write(PRINT_METHOD, 'reader');
    },
  });

  const error = pair.error ?? searchError;
  const spinner = <ActivityIndicator aria-hidden color={useTheme().tones.accent.fill} />;
  return (
    <Column>
      {!!error && <FaultBanner error={error} onOpenSettings={onOpenSettings} />}
      {!error && !searching && readers.length === 0 && (
        <Banner tone="warning" message="No reader was found. Check that it is switched on and nearby." />
      )}
      {readers.length > 0 && (
        <ListGroup>
          {readers.map((reader) => (
            <ListRow
              key={reader.id}
              icon="finger-print"
              label={reader.name}
              disabled={pair.isPending}
              trailing={pair.isPending && pair.variables === reader ? spinner : undefined}
              onPress={() => pair.mutate(reader, { onSuccess: () => onPaired(reader) })}
            />
          ))}
        </ListGroup>
      )}
      {searching ? (
        <Row>
          {spinner}
          <Text role="status" ink="secondary" style={{ flex: 1 }}>
            Looking for readers. Switch yours on and keep it close.
          </Text>
        </Row>
      ) : (
        <Button label="Search again" variant="tinted" onPress={onRetry} />
      )}
    </Column>
  );
}
