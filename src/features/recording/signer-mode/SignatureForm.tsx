import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { saveSignature } from '@/core/capture/save-signing';
import type { InkStore } from '@/core/capture/signature/ink';
import { isSignature, type Stroke } from '@/core/capture/signature/strokes';
import type { HandOver } from '@/core/rules/draft/signer-mode';
import { Button, Chip, Row, SPACE } from '@/design';
import { useJournal } from '@/providers/journal';
import { usePhone } from '@/providers/services';
import { useShowFailure } from '@/providers/useShowFailure';

import { SignaturePad } from './SignaturePad';

interface SignatureFormProps {
  handOver: HandOver;
  ink: InkStore;
  /** Without it, the pad takes all the room there is. */
  padHeight?: number;
}

export function SignatureForm({ handOver, ink, padHeight }: SignatureFormProps) {
  const journal = useJournal();
  const { clock, haptics } = usePhone();
  const showFailure = useShowFailure();
  const strokes = useStore(ink, (state) => state.strokes);
  const byMark = useStore(ink, (state) => state.byMark);
  const [refused, setRefused] = useState<Stroke[]>();

  const save = useMutation({
    mutationFn: (step: HandOver['step']) => saveSignature(journal, clock, { ...handOver, step }, ink),
    onError: showFailure,
  });
  const goOnTo = (step: HandOver['step']) => ({
    disabled: save.isPending,
    onPress() {
      if (isSignature(strokes)) return save.mutate(step);
      haptics.play('error');
      setRefused(strokes);
    },
  });

  const act = byMark ? 'make your mark' : 'sign';
  const refusal =
    strokes.length === 0 ? `Please ${act} here first.` : `That’s too small. Please ${act} larger.`;
  return (
    <>
      <Row justify="space-between">
        <Chip
          label="Sign by mark"
          icon={byMark ? 'checkmark' : undefined}
          selected={byMark}
          onPress={() => ink.setState({ byMark: !byMark })}
        />
        <Button
          label="Clear"
          variant="text"
          disabled={strokes.length === 0}
          onPress={() => ink.setState({ strokes: [] })}
        />
      </Row>
      <SignaturePad
        ink={ink}
        hint={byMark ? 'Make your mark, such as an X' : 'Sign with your finger'}
        error={refused === strokes ? refusal : undefined}
        style={padHeight === undefined ? styles.fill : { height: padHeight }}
      />
      <Row align="stretch" style={styles.actions}>
        {handOver.thumbprint === 'optional' && (
          <Button
            fill
            label="Add thumbprint"
            variant="outlined"
            icon="finger-print"
            {...goOnTo('thumbprint')}
          />
        )}
        {handOver.thumbprint === 'required' ? (
          <Button fill label="Next: thumbprint" {...goOnTo('thumbprint')} />
        ) : (
          <Button label="Done" style={styles.done} {...goOnTo('finished')} />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: { marginTop: SPACE.xs },
  done: { flexGrow: 8 },
});
