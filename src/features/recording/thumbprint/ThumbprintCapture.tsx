import { useState } from 'react';

import type { Reader } from '@/core/capture/reader/pairing';
import { FINGERS, type Finger } from '@/core/model/vocabulary';
import { Button, Card, Row } from '@/design';
import { useNotaryUnlock } from '@/features/account/lock/useNotaryUnlock';
import { usePhone } from '@/providers/services';

import { CaptureStatus } from './CaptureStatus';
import { FaultBanner } from './FaultBanner';
import { PairSheet } from './PairSheet';
import { ThumbprintPreview } from './ThumbprintPreview';
import type { useThumbprintCapture } from './useThumbprintCapture';

interface ThumbprintCaptureProps {
  capture: ReturnType<typeof useThumbprintCapture>;
  reader?: Reader;
  finger: Finger;
}

/** Takes a signer's print with the reader or the camera, and shows it. */
export function ThumbprintCapture({ capture, reader, finger }: ThumbprintCaptureProps) {
  const { handoff } = usePhone();
  const unlock = useNotaryUnlock();
  const [pairing, setPairing] = useState(false);
  const { image, busy, progress, error, takeWith, cancel } = capture;

  const read = { disabled: busy, onPress: () => (reader ? takeWith(reader) : setPairing(true)) };
  const photograph = { disabled: busy, onPress: () => takeWith('camera') };
  async function openSettings() {
    if (await unlock('Only the notary can open this phone’s settings')) await handoff.openDeviceSettings();
  }

  if (progress) {
    const fingerName = finger === 'other' ? 'finger' : FINGERS[finger].toLowerCase();
    return (
      <Card>
        <CaptureStatus progress={progress} finger={fingerName} onCancel={cancel} />
      </Card>
    );
  }
  return (
    <Card>
      {error && <FaultBanner error={error} onOpenSettings={openSettings} />}
      {image ? (
        <>
          <ThumbprintPreview image={image} />
          <Row wrap gap="none" justify="space-evenly">
            <Button label="Retake with reader" variant="text" {...read} />
            <Button label="Retake as photo" variant="text" {...photograph} />
          </Row>
        </>
      ) : (
        <>
          <Button
            label="Use the reader"
            icon="finger-print"
            variant={reader ? 'filled' : 'outlined'}
            {...read}
          />
          <Button
            label="Photograph an inked print"
            icon="camera-outline"
            variant="outlined"
            {...photograph}
          />
        </>
      )}
      {pairing && (
        <PairSheet
          onClose={() => setPairing(false)}
          onOpenSettings={openSettings}
          onPaired={(paired) => {
            setPairing(false);
            takeWith(paired);
          }}
        />
      )}
    </Card>
  );
}
