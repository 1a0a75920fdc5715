import { useMutation } from '@tanstack/react-query';
import { Platform } from 'react-native';

import { RECOVERY_SHEET_TITLE, recoverySheetPage, recoverySheetText } from '@/core/account/recovery-sheet';
import { toUtf8 } from '@/core/bytes';
import { formatRecoveryKey, groupsOf, type RecoveryKey } from '@/core/formats/encryption/recovery-key';
import { today } from '@/core/model/display';
import { Card, Chip, RADIUS, Row, SPACE, Text, themedStyles, useCramped, useToast } from '@/design';
import { useSession } from '@/providers/account';
import { usePhone } from '@/providers/services';
import { useShowFailure } from '@/providers/useShowFailure';

/** The key, with the ways to keep it. */
export function RecoveryKeyCard({ recoveryKey }: { recoveryKey: RecoveryKey }) {
  const styles = useStyles();
  const { printer, files, handoff, clock } = usePhone();
  const minWidth = useCramped() ? '50%' : '25%';
  const toast = useToast();
  const showFailure = useShowFailure();
  const sheet = { key: recoveryKey, email: useSession().email, madeOn: today(clock) };
  const keep = useMutation({
    mutationFn: (way: () => Promise<void>) => way(),
    onError: showFailure,
  });

  const print = () => printer.print(recoverySheetPage(sheet));
  const save = () =>
    files.share({
      name: `${RECOVERY_SHEET_TITLE}.txt`,
      mimeType: 'text/plain',
      produce: (write) => write(toUtf8(recoverySheetText(sheet))),
    });
  const copy = () => handoff.copy(formatRecoveryKey(recoveryKey)).then(() => toast('Copied'));

  const groups = groupsOf(recoveryKey);
  const spoken = groups.map((group) => [...group].join(' ')).join(', ');
  const disabled = keep.isPending;
  return (
    <Card>
      <Row wrap gap="none" accessible role="img" aria-label={spoken} testID="recovery-key" style={styles.key}>
        {groups.map((group, index) => (
          <Text key={index} variant="heading" ink="accent" centered style={[styles.group, { minWidth }]}>
            {group}
          </Text>
        ))}
      </Row>
      <Row wrap justify="center" gap="xs">
        <Chip label="Print" icon="print-outline" disabled={disabled} onPress={() => keep.mutate(print)} />
        <Chip label="Save" icon="download-outline" disabled={disabled} onPress={() => keep.mutate(save)} />
        <Chip label="Copy" icon="copy-outline" disabled={disabled} onPress={() => keep.mutate(copy)} />
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  key: { padding: SPACE.sm, borderRadius: RADIUS.input, backgroundColor: theme.tones.accent.tint },
  group: {
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    letterSpacing: 1,
  },
}));
