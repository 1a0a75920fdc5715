import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { PAIRED_READER, type Reader } from '@/core/capture/reader/pairing';
import { Button, Card, EmptyState, ListGroup, ListRow, Screen, Section, Text } from '@/design';
import { goBack } from '@/navigation/go-back';
import { useDeviceValue, useJournal } from '@/providers/journal';
import { usePhone } from '@/providers/services';
import { useShowFailure } from '@/providers/useShowFailure';

import { FaultBanner } from './FaultBanner';
import { PairSheet } from './PairSheet';
import { ReaderProgress } from './ReaderProgress';
import { ThumbprintPreview } from './ThumbprintPreview';
import { useThumbprintCapture, type ThumbprintImage } from './useThumbprintCapture';

export function ReaderScreen() {
  const { handoff } = usePhone();
  const { device } = useJournal();
  const showFailure = useShowFailure();
  const reader = useDeviceValue(PAIRED_READER);
  const [pairing, setPairing] = useState(false);
  const forget = useMutation({
    mutationFn: () => device.write(PAIRED_READER, undefined),
    onError: showFailure,
  });
  const openSettings = () => void handoff.openDeviceSettings();

  return (
    <Screen title="Thumbprint reader" onBack={goBack}>
      {reader ? (
        <>
          <ListGroup>
            <ListRow
              icon="finger-print"
              tone="success"
              label={reader.name}
              detail="Paired. It connects for each print."
            />
          </ListGroup>
          <ReaderTest key={reader.id} reader={reader} onOpenSettings={openSettings} />
          <ListGroup>
            <ListRow label="Pair another reader" onPress={() => setPairing(true)} />
            <ListRow label="Forget this reader" trailing={false} onPress={() => forget.mutate()} />
          </ListGroup>
        </>
      ) : (
        <EmptyState
          icon="finger-print"
          title="No reader paired"
          message="Sealbook works with the SecuGen Unity 20 Bluetooth. Without a reader, you can photograph an inked print."
          action={{ label: 'Pair a reader', onPress: () => setPairing(true) }}
        />
      )}
      {pairing && (
        <PairSheet
          onClose={() => setPairing(false)}
          onPaired={() => setPairing(false)}
          onOpenSettings={openSettings}
        />
      )}
    </Screen>
  );
}

function ReaderTest({ reader, onOpenSettings }: { reader: Reader; onOpenSettings(): void }) {
  const [image, setImage] = useState<ThumbprintImage>();
  const { progress, error, takeWith, cancel } = useThumbprintCapture(setImage);
  return (
    <Section title="Before a signing">
      <Card>
        {progress ? (
          <>
            <Text variant="strong" centered>
              Press your thumb on the reader
            </Text>
            <ReaderProgress progress={progress} />
            <Button label="Cancel" variant="text" onPress={cancel} />
          </>
        ) : (
          <>
            {error ? (
              <FaultBanner error={error} onOpenSettings={onOpenSettings} />
            ) : (
              image && <ThumbprintPreview image={image} />
            )}
            <Text variant="supporting" ink="secondary" centered>
              Try it with your own thumb. A test print is not kept.
            </Text>
            <Button label="Take a test print" variant="tinted" onPress={() => takeWith(reader)} />
          </>
        )}
      </Card>
    </Section>
  );
}
