import { View } from 'react-native';

import { formatName } from '@/core/model/display';
import { continueTurn, type HandOver } from '@/core/rules/draft/signer-mode';
import { Button, IconButton, Pinned, RADIUS, Row, SPACE, Text, TextLanguage, themedStyles } from '@/design';
import { STRINGS, useStrings } from '@/i18n';
import { useJournal } from '@/providers/journal';
import { useShowFailure } from '@/providers/useShowFailure';

import { useTakeBack } from './useTakeBack';

export function SignerHeader({
  handOver,
  twoSteps,
  onBack,
}: {
  handOver: HandOver;
  twoSteps: boolean;
  onBack?(): void;
}) {
  const styles = useStyles();
  const strings = useStrings();
  const journal = useJournal();
  const showFailure = useShowFailure();
  const takeBack = useTakeBack(handOver.draftId);
  const language = handOver.language === 'es' ? 'en' : 'es';
  const step = handOver.step === 'signature' ? 1 : 2;
  return (
    <Pinned style={styles.header}>
      <Row gap="none" style={styles.controls}>
        {onBack && (
          <IconButton label={strings.back} icon="chevron-back" onPress={onBack} style={styles.back} />
        )}
        <Text level={1} variant="title" style={styles.name}>
          {formatName(handOver.name)}
        </Text>
        <TextLanguage value={language}>
          <Button
            label={STRINGS[language].language}
            variant="text"
            onPress={() => void continueTurn(journal, handOver, { language }).catch(showFailure)}
          />
        </TextLanguage>
        <TextLanguage value="en">
          <IconButton
            label="Notary unlock"
            icon="lock-closed-outline"
            ink="secondary"
            disabled={takeBack.isPending}
            onPress={() => takeBack.mutate()}
          />
        </TextLanguage>
      </Row>
      {twoSteps && (
        <Row accessible role="img" aria-label={strings.step(step, 2)}>
          <View style={[styles.step, styles.reached]} />
          <View style={[styles.step, step === 2 && styles.reached]} />
        </Row>
      )}
    </Pinned>
  );
}

const useStyles = themedStyles((theme) => ({
  header: { gap: SPACE.sm, paddingTop: SPACE.sm },
  controls: { marginRight: -SPACE.sm },
  back: { marginLeft: -SPACE.md },
  name: { flex: 1 },
  step: { flex: 1, height: 4, borderRadius: RADIUS.round, backgroundColor: theme.border },
  reached: { backgroundColor: theme.tones.accent.fill },
}));
