import { Screen, Text } from '@/design';
import { goBack } from '@/navigation/go-back';

import { ImportedFiles } from './ImportedFiles';
import { PaperBooks } from './PaperBooks';

export function EarlierJournalsScreen() {
  return (
    <Screen title="Earlier journals" onBack={goBack}>
      <Text ink="secondary">
        Let one search cover your whole career. What you add here takes no entry number, and stays out of
        certified copies and Business.
      </Text>
      <ImportedFiles />
      <PaperBooks />
    </Screen>
  );
}
