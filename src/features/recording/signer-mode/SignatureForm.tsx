import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { saveNoThumbprint, saveSignature } from '@/core/capture/save-signing';
import type { InkStore } from '@/core/capture/signature/ink';
import { isSignature, type Stroke } from '@/core/capture/signature/strokes';
import { continueTurn, type HandOver, type Progress } from '@/core/rules/draft/signer-mode';
import { Button, ButtonRow, Chip, Row, Text } from '@/design';
import { useStrings } from '@/i18n';
import { useJournal } from '@/providers/journal';
import { usePhone } from '@/providers/services';
import { useShowFailure } from '@/providers/useShowFailure';

import { SignaturePad } from './SignaturePad';
import { NoThumbprintSheet } from '../thumbprint/NoThumbprintSheet';
import { useConsentNotice } from '../thumbprint/useConsentNotice';

export interface SignatureFormProps {
  handOver: HandOver;
  ink: InkStore;
  asksPrint: HandOver['thumbprint'];
  /** Without it, the pad takes all the room there is. */
  padHeight?: number;
}

export function SignatureForm({ handOver, ink, asksPrint, padHeight }: SignatureFormProps) {
  const journal = useJournal();
  const { clock, haptics } = usePhone();
  const { signature, consent, noThumbprint, done } = useStrings();
  const notice = useConsentNotice();
  const showFailure = useShowFailure();
  const strokes = useStore(ink, (state) => state.strokes);
  const byMark = useStore(ink, (state) => state.byMark);
  const [refused, setRefused] = useState<Stroke[]>();
  const [givingReason, setGivingReason] = useState(false);

  const save = useMutation({
    mutationFn: (next: () => unknown) => saveSignature(journal, clock, handOver, ink).then(next),
    onError: showFailure,
  });
  const saveAnd = (next: () => unknown) => ({
    disabled: save.isPending,
    onPress() {
      if (isSignature(strokes)) return save.mutate(next);
      haptics.play('error');
      setRefused(strokes);
    },
  });
  const goOn = (progress: Progress) => continueTurn(journal, handOver, progress);

  const [missing, tooSmall] = byMark
    ? [signature.markMissing, signature.markTooSmall]
    : [signature.missing, signature.tooSmall];
  const refusal = strokes.length === 0 ? missing : tooSmall;
  return (
    <>
      <Row justify="space-between">
        <Chip
          label={signature.byMark}
          icon={byMark ? 'checkmark' : undefined}
          selected={byMark}
          onPress={() => ink.setState({ byMark: !byMark })}
        />
        <Button
          label={signature.clear}
          variant="text"
          disabled={strokes.length === 0}
          onPress={() => ink.setState({ strokes: [] })}
        />
      </Row>
      <SignaturePad
        ink={ink}
        label={signature.pad}
        hint={byMark ? signature.markHint : signature.hint}
        error={refused === strokes ? refusal : undefined}
        style={padHeight === undefined ? styles.fill : { height: padHeight }}
      />
      {asksPrint === 'required' ? (
        <>
          <Text variant="supporting" ink="secondary">
            <Text variant="supporting" style={styles.next}>
              {consent.next}
            </Text>{' '}
            {notice}
          </Text>
          <ButtonRow>
            <Button label={noThumbprint.button} variant="text" {...saveAnd(() => setGivingReason(true))} />
            <Button
              fill
              label={consent.agree}
              {...saveAnd(() => goOn({ step: 'thumbprint', consentedAt: clock.now().toISOString() }))}
            />
          </ButtonRow>
        </>
      ) : (
        <ButtonRow>
          {asksPrint === 'optional' && (
            <Button
              label={signature.addThumbprint}
              variant="text"
              {...saveAnd(() => goOn({ step: 'thumbprint' }))}
            />
          )}
          <Button fill label={done} {...saveAnd(() => goOn({ step: 'finished' }))} />
        </ButtonRow>
      )}
      {givingReason && (
        <NoThumbprintSheet
          onClose={() => setGivingReason(false)}
          onReason={(reason) => void saveNoThumbprint(journal, handOver, reason).catch(showFailure)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, next: { fontWeight: '600' } });
