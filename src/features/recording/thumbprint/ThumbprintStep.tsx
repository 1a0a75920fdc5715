import { queryOptions, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { StoredImage } from '@/components/images/StoredImage';
import { PAIRED_READER, PRINT_METHOD, type PrintMethod } from '@/core/capture/reader/pairing';
import { printGiven, saveNoThumbprint, saveThumbprint } from '@/core/capture/save-signing';
import type { Person } from '@/core/model/entry';
import type { Journal } from '@/core/model/journal';
import type { Finger } from '@/core/model/vocabulary';
import { continueTurn, type HandOver, type Progress } from '@/core/rules/draft/signer-mode';
import { Button, ButtonRow, ChoiceRow, ListGroup, Screen, useIsHidden } from '@/design';
import { useNotaryUnlock } from '@/features/account/lock/useNotaryUnlock';
import { useStrings } from '@/i18n';
import { useDeviceValue, useJournal } from '@/providers/journal';
import { usePhone } from '@/providers/services';
import { useShowFailure } from '@/providers/useShowFailure';

import { FaultBanner } from './FaultBanner';
import { NoThumbprintSheet } from './NoThumbprintSheet';
import { PairSheet } from './PairSheet';
import { ReaderProgress } from './ReaderProgress';
import { PREVIEW_SIZE } from './ThumbprintPreview';
import { useConsentNotice } from './useConsentNotice';
import { useThumbprintCapture } from './useThumbprintCapture';
import { Instruction } from '../signer-mode/Instruction';
import { SignerHeader } from '../signer-mode/SignerHeader';

export const printQuery = (journal: Journal, handOver: HandOver) =>
  queryOptions({
    queryKey: ['drafts', 'print', handOver.personId],
    queryFn: async () => (await printGiven(journal, handOver)) ?? null,
    gcTime: 0,
  });

interface ThumbprintStepProps {
  handOver: HandOver;
  /** As the draft has it. A print is stored the moment it is taken, so no way of leaving loses it. */
  print: Person['thumbprint'];
  /** False when there is no drawing to go back to. */
  canGoBack: boolean;
}

export function ThumbprintStep({ handOver, print, canGoBack }: ThumbprintStepProps) {
  const journal = useJournal();
  const queries = useQueryClient();
  const { clock, handoff } = usePhone();
  const { thumbprint: words, consent, noThumbprint, ...strings } = useStrings();
  const notice = useConsentNotice();
  const unlock = useNotaryUnlock();
  const showFailure = useShowFailure();
  const reader = useDeviceValue(PAIRED_READER);
  const source = (useDeviceValue(PRINT_METHOD) !== 'camera' && reader) || 'camera';
  const [finger, setFinger] = useState<Finger>(print?.finger ?? 'right_thumb');
  const [sheet, setSheet] = useState<'pair' | 'reason'>();
  const consentedAt = handOver.consentedAt ?? print?.consentedAt;

  const { busy, progress, error, takeWith, cancel } = useThumbprintCapture(async (image) => {
    if (consentedAt) await saveThumbprint(journal, handOver, { ...image, finger, consentedAt });
    await queries.refetchQueries(printQuery(journal, handOver));
  });

  const ready = !useIsHidden() && !!consentedAt;
  const startReader = useEffectEvent(() => !print && !busy && source !== 'camera' && takeWith(source));
  useEffect(() => {
    if (ready) startReader();
  }, [ready]);

  const goOn = (progress: Progress) => void continueTurn(journal, handOver, progress).catch(showFailure);
  function chooseFinger(chosen: Finger) {
    setFinger(chosen);
    // A print keeps the finger that it was taken as, so a retake that fails cannot leave it misnamed.
    if (print && !busy && chosen !== print.finger) takeWith(source);
  }
  function chooseMethod(method: PrintMethod) {
    if (method === 'reader' && !reader) return setSheet('pair');
    journal.device.write(PRINT_METHOD, method).catch(showFailure);
    if (method === 'camera') cancel();
    else if (reader && !print && !busy) takeWith(reader);
  }
  async function openSettings() {
    if (await unlock('Only the notary can open this phone’s settings')) await handoff.openDeviceSettings();
  }

  function instruction() {
    const fingerName = finger === 'other' ? words.anyFinger : words.fingers[finger].toLowerCase();
    if (!consentedAt) return <Instruction picture="print" title={consent.question} message={notice} />;
    if (print && !progress) {
      const preview = <StoredImage image={print.image} label={words.preview} {...PREVIEW_SIZE} />;
      return (
        <Instruction picture={preview} title={words.taken} message={words.check}>
          <Button label={words.retake} variant="tinted" disabled={busy} onPress={() => takeWith(source)} />
        </Instruction>
      );
    }
    if (source === 'camera')
      return <Instruction picture="ink" title={words.ink(fingerName)} message={words.thenPhotograph} />;
    return (
      <Instruction picture="print" title={words.press(fingerName)} message={words.holdStill}>
        {progress && <ReaderProgress progress={progress} />}
      </Instruction>
    );
  }

  function nextStep() {
    if (!consentedAt)
      return { label: consent.agree, onPress: () => goOn({ consentedAt: clock.now().toISOString() }) };
    if (print || progress) return { label: strings.done, onPress: () => goOn({ step: 'finished' }) };
    return { label: source === 'camera' ? words.photograph : words.read, onPress: () => takeWith(source) };
  }

  function giveReason() {
    cancel();
    setSheet('reason');
  }

  const footer = (
    <>
      {error && <FaultBanner error={error} onOpenSettings={openSettings} />}
      <ButtonRow>
        {print && progress ? (
          <Button label={strings.cancel} variant="text" onPress={cancel} />
        ) : (
          <Button label={noThumbprint.button} variant="text" onPress={giveReason} />
        )}
        <Button fill disabled={busy} {...nextStep()} />
      </ButtonRow>
    </>
  );
  return (
    <Screen footer={footer}>
      <SignerHeader
        twoSteps
        handOver={handOver}
        onBack={canGoBack ? () => goOn({ step: 'signature' }) : undefined}
      />
      {instruction()}
      {!!consentedAt && (
        <ListGroup>
          <ChoiceRow
            label={words.finger}
            options={words.fingers}
            value={print && !busy ? print.finger : finger}
            onChange={chooseFinger}
          />
          <ChoiceRow<PrintMethod>
            label={words.takenWith}
            options={words.methods}
            value={source === 'camera' ? 'camera' : 'reader'}
            onChange={chooseMethod}
          />
        </ListGroup>
      )}
      {sheet === 'reason' && (
        <NoThumbprintSheet
          deletesPrint={!!print}
          onClose={() => setSheet(undefined)}
          onReason={(reason) => void saveNoThumbprint(journal, handOver, reason).catch(showFailure)}
        />
      )}
      {sheet === 'pair' && (
        <PairSheet
          onClose={() => setSheet(undefined)}
          onOpenSettings={openSettings}
          onPaired={(paired) => {
            setSheet(undefined);
            takeWith(paired);
          }}
        />
      )}
    </Screen>
  );
}
