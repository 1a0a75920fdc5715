import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { formatCount } from '@/core/entry/format';
import { FINGERS, type Finger } from '@/core/entry/vocabulary';
import { explain } from '@/core/errors';
import { rulesOf } from '@/core/states';
import { Banner, Button, CheckRow, ChoiceChips, ListGroup, Screen, Text } from '@/design';
import { useSetting } from '@/providers/journal';
import { useServices } from '@/providers/services';

import { NoPrintReason } from './NoPrintReason';
import { PrintCapture } from './PrintCapture';
import type { PrintImage } from './usePrintCapture';

export interface ThumbprintOutcome {
  print?: PrintImage & { finger: Finger; consentedAt: string };
  noThumbprintReason?: string;
}

interface ThumbprintStepProps {
  name: string;
  /** Without a print, a reason is then needed. */
  required: boolean;
  exit: ReactNode;
  onBack(): void;
  onDone(outcome: ThumbprintOutcome): Promise<void>;
}

function notice(state: string): string {
  const { name, keepYears } = rulesOf(state) ?? {};
  const least = keepYears ? `: in ${name}, at least ${formatCount(keepYears, 'year')}` : '';
  return (
    'Your thumbprint is taken as proof that it was you who signed. ' +
    `It is stored encrypted in the notary’s journal, for as long as the journal is kept${least}.`
  );
}

export function ThumbprintStep({ name, required, exit, onBack, onDone }: ThumbprintStepProps) {
  const { clock } = useServices();
  const state = useSetting('profile')?.commission.state ?? '';
  const [consentedAt, setConsentedAt] = useState<string>();
  const [finger, setFinger] = useState<Finger>('right_thumb');
  const [image, setImage] = useState<PrintImage>();
  const [reason, setReason] = useState('');
  const [triedToFinish, setTriedToFinish] = useState(false);
  const finish = useMutation({ mutationFn: onDone });

  const outcome: ThumbprintOutcome = consentedAt
    ? { print: image && { ...image, finger, consentedAt } }
    : { noThumbprintReason: reason.trim() || undefined };
  const lacking = consentedAt
    ? !image && 'No thumbprint has been taken yet.'
    : required && !outcome.noThumbprintReason && 'Give a thumbprint, or choose why there is none.';
  const problem = (triedToFinish && lacking) || (finish.error && explain(finish.error));

  function consent(given: boolean) {
    setConsentedAt(given ? clock.now().toISOString() : undefined);
    setImage(undefined);
    setReason('');
    setTriedToFinish(false);
  }

  const footer = (
    <>
      {!!problem && <Banner tone="warning" message={problem} />}
      <Button
        label="Done"
        variant={lacking ? 'outlined' : 'filled'}
        busy={finish.isPending}
        onPress={() => (lacking ? setTriedToFinish(true) : finish.mutate(outcome))}
      />
    </>
  );
  return (
    <Screen title="Thumbprint" subtitle={name} onBack={onBack} actions={exit} footer={footer}>
      <Text ink="secondary">{notice(state)}</Text>
      <ListGroup>
        <CheckRow label="I agree to give my thumbprint" value={!!consentedAt} onChange={consent} />
      </ListGroup>
      {consentedAt ? (
        <>
          <PrintCapture finger={finger} image={image} onTaken={setImage} />
          <ChoiceChips<Finger> label="Finger used" options={FINGERS} value={finger} onChange={setFinger} />
        </>
      ) : (
        <NoPrintReason value={reason} onChange={setReason} />
      )}
    </Screen>
  );
}
