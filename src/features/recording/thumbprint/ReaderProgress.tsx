import { StyleSheet } from 'react-native';

import type { CaptureProgress } from '@/core/capture/reader/capture';
import { Column, ProgressBar, Text } from '@/design';
import { useStrings } from '@/i18n';

export function ReaderProgress({ progress }: { progress: CaptureProgress }) {
  const { stages } = useStrings().thumbprint;
  return (
    <Column gap="sm" style={styles.progress}>
      <ProgressBar label={stages.receiving} done={'percent' in progress ? progress.percent : 0} total={100} />
      <Text role="status" aria-live="polite" variant="supporting" ink="secondary" centered>
        {stages[progress.stage]}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ progress: { alignSelf: 'center', width: 220 } });
