import type { CaptureProgress } from '@/core/capture/reader/capture';
import { Button, Column, IconTile, ProgressBar, Text } from '@/design';

interface CaptureStatusProps {
  progress: CaptureProgress;
  /** In lower case, such as "right thumb". */
  finger: string;
  onCancel(): void;
}

export function CaptureStatus({ progress, finger, onCancel }: CaptureStatusProps) {
  const status = {
    connecting: 'Connecting to the reader…',
    waiting: `Press your ${finger} flat on the reader`,
    receiving: 'Receiving the print. You can let go.',
  }[progress.stage];
  return (
    <Column align="center">
      <IconTile name={progress.stage === 'connecting' ? 'bluetooth' : 'finger-print'} size={64} />
      <Text role="status" aria-live="polite" variant="strong" centered>
        {status}
      </Text>
      <ProgressBar
        label="Thumbprint received"
        done={'percent' in progress ? progress.percent : 0}
        total={100}
      />
      <Button label="Cancel" variant="text" onPress={onCancel} />
    </Column>
  );
}
