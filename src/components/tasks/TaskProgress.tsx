import type { Progress } from '@/core/progress';
import { Button, Column, ProgressBar, Text } from '@/design';

const STARTING: Progress = { step: 'Getting ready', done: 0, total: 1 };

export function TaskProgress({ progress = STARTING, onCancel }: { progress?: Progress; onCancel(): void }) {
  return (
    <Column gap="sm">
      <Text role="status" variant="supporting" ink="secondary" centered>
        {progress.step}…
      </Text>
      <ProgressBar label={progress.step} done={progress.done} total={progress.total} />
      <Button label="Cancel" variant="text" onPress={onCancel} />
    </Column>
  );
}
