import { useEffect, useEffectEvent } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Draft } from '@/core/model/draft';
import { nextToSign, owesRemoteSignature, peopleIn, shortNameOf } from '@/core/rules/draft/parts';
import { Banner, Button, ButtonRow, SPACE, useIsHidden, useKeyboardShown } from '@/design';

import { useDraft, useEditing, useEditorView } from '../editing';
import { DeclineSheet } from './DeclineSheet';
import { useHandOver } from './useHandOver';
import { useKeptWaiting } from './useKeptWaiting';
import { useSubmit } from './useSubmit';
import { useAddPerson } from '../people/useAddPerson';
import { usePaperLine, useRemoteSignature } from '../people/usePhoto';

interface Step {
  kind: 'signer' | 'documents' | 'paperLine' | 'remoteSignature' | 'signature';
  label: string;
  personId?: string;
}

/** What comes before Submit, if anything does. */
function nextStep(draft: Draft, state: string): Step | undefined {
  if (peopleIn(draft, 'signer').length === 0) return { kind: 'signer', label: 'Scan ID' };
  if (draft.documents.length === 0) return { kind: 'documents', label: 'Add a document' };

  const person =
    nextToSign(draft, state) ??
    draft.people.find((one) => !one.remoteSignature && owesRemoteSignature(draft, one, state));
  if (!person) return undefined;
  const name = draft.people.length > 1 && shortNameOf(person);
  const [personId, photograph] = [person.id, `Photograph ${name ? `${name}’s` : 'the'}`];
  if (draft.mode === 'remote') return { kind: 'remoteSignature', label: `${photograph} signature`, personId };
  if (draft.late) return { kind: 'paperLine', label: `${photograph} line`, personId };
  return { kind: 'signature', label: `Hand to ${name || 'signer'}`, personId };
}

/**
 * One row, led by the next step: each signature in turn, then Submit. Above a keyboard it only
 * puts that away, since a thumb that overshot a key would lock the entry.
 */
export function EditorFooter({ onReady }: { onReady(): void }) {
  const { commission, openSheet } = useEditing();
  const { scan } = useAddPerson();
  const submit = useSubmit();
  const handTo = useHandOver();
  const photographLine = usePaperLine();
  const photographSignature = useRemoteSignature();
  const typing = useKeyboardShown();
  const submitting = useEditorView((view) => view.submitting);
  const busy = useKeptWaiting(submitting);
  const declining = useEditorView(({ sheet }) => sheet?.name === 'decline');
  const step = useDraft((draft) => nextStep(draft, commission.state));

  // The last signature arrives behind signer mode, where nothing can scroll.
  const ready = !useIsHidden() && !step;
  const sayReady = useEffectEvent(onReady);
  useEffect(() => {
    if (ready) sayReady();
  }, [ready]);

  function take({ kind, personId }: Step) {
    if (kind === 'signer') scan('signer');
    else if (kind === 'documents') openSheet({ name: 'titles' });
    else if (kind === 'paperLine' && personId) photographLine(personId);
    else if (kind === 'remoteSignature' && personId) photographSignature(personId);
    else handTo(personId);
  }

  const steps = step ? (
    <ButtonRow>
      <Button label="Submit" variant="tinted" busy={busy} onPress={() => submit()} />
      <Button
        fill
        label={step.label}
        icon={step.kind === 'signer' ? 'scan' : undefined}
        disabled={submitting}
        onPress={() => take(step)}
      />
    </ButtonRow>
  ) : (
    <Button
      label={busy ? 'Adding your location and locking…' : 'Submit'}
      icon="lock-closed"
      busy={busy}
      onPress={() => submit()}
    />
  );

  return (
    <>
      <SaveFailure />
      {typing ? (
        <Button label="Done typing" variant="text" style={styles.done} onPress={() => Keyboard.dismiss()} />
      ) : (
        steps
      )}
      {declining && <DeclineSheet onRecord={submit} />}
    </>
  );
}

function SaveFailure() {
  const { open, showFailure } = useEditing();
  if (!useStore(open.state, ({ saveFailed }) => saveFailed)) return null;
  return (
    <Banner
      tone="danger"
      message="Your latest changes are not saved. Your phone may be out of space."
      action={{ label: 'Try again', onPress: () => void open.save().catch(showFailure) }}
    />
  );
}

const styles = StyleSheet.create({
  done: { alignSelf: 'flex-end', marginTop: -SPACE.md, marginBottom: -SPACE.sm },
});
