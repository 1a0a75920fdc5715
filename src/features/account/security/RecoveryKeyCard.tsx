import { Platform } from 'react-native';

import { useDelivery } from '@/components/tasks/useDelivery';
import { RECOVERY_SHEET_TITLE, recoverySheetPage, recoverySheetText } from '@/core/account/recovery-sheet';
import { toUtf8 } from '@/core/bytes';
import { formatRecoveryKey, groupsOf, type RecoveryKey } from '@/core/formats/encryption/recovery-key';
import { today } from '@/core/model/display';
import { Banner, Button, Card, RADIUS, Row, SPACE, Text, themedStyles, useCramped, useToast } from '@/design';
import { useSession } from '@/providers/account';
import { usePhone } from '@/providers/services';
import { useShowFailure } from '@/providers/useShowFailure';

/** The key, with the ways to keep it. */
export function RecoveryKeyCard({ recoveryKey }: { recoveryKey: RecoveryKey }) {
  const styles = useStyles();
  const { handoff, clock } = usePhone();
  const minWidth = useCramped() ? '50%' : '25%';
  const toast = useToast();
  const showFailure = useShowFailure();
  const sheet = { key: recoveryKey, email: useSession().email, madeOn: today(clock) };
  const delivery = useDelivery((_report, way) =>
    way === 'print'
      ? recoverySheetPage(sheet)
      : {
          name: `${RECOVERY_SHEET_TITLE}.txt`,
          mimeType: 'text/plain',
          produce: (write) => write(toUtf8(recoverySheetText(sheet))),
        },
  );
  const copy = () => handoff.copy(formatRecoveryKey(recoveryKey)).then(() => toast('Copied'), showFailure);

  const groups = groupsOf(recoveryKey);
  const spoken = groups.map((group) => [...group].join(' ')).join(', ');
  const choice = { variant: 'tinted', disabled: delivery.running, style: styles.choice } as const;
  return (
    <Card>
      <Row wrap gap="none" accessible role="img" aria-label={spoken} testID="recovery-key" style={styles.key}>
        {groups.map((group, index) => (
          <Text key={index} variant="heading" ink="accent" centered style={[styles.group, { minWidth }]}>
            {group}
          </Text>
        ))}
      </Row>
      <Row wrap>
        <Button {...choice} label="Print" icon="print-outline" onPress={() => delivery.start('print')} />
        <Button {...choice} label="Save" icon="folder-outline" onPress={() => delivery.start('save')} />
        <Button {...choice} label="Share" icon="share-outline" onPress={() => delivery.start('share')} />
        <Button {...choice} label="Copy" icon="copy-outline" onPress={copy} />
      </Row>
      {delivery.outcome && <Banner {...delivery.outcome} />}
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  key: { padding: SPACE.sm, borderRadius: RADIUS.input, backgroundColor: theme.tones.accent.tint },
  choice: { flexGrow: 1, minWidth: '40%' },
  group: {
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    letterSpacing: 1,
  },
}));
