import { useEffect, useEffectEvent } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Draft } from '@/core/model/draft';
import { nextToSign, shortNameOf } from '@/core/rules/draft/parts';
import { Banner, Button, ButtonRow, SPACE, useIsHidden, useKeyboardShown } from '@/design';

import { useDraft, useEditing, useEditorView } from '../editing';
import { DeclineSheet } from './DeclineSheet';
import { useHandOver } from './useHandOver';
import { useSubmit } from './useSubmit';
import { usePaperLine } from '../people/usePhoto';

interface Step {
  kind: 'signer' | 'documents' | 'photo' | 'signature';
  label: string;
  personId?: string;
}

/** What comes before Submit, if anything does. */
function nextStep(draft: Draft): Step | undefined {
  if (draft.people.length === 0) return { kind: 'signer', label: 'Hand to signer' };
  if (draft.documents.length === 0) return { kind: 'documents', label: 'Add a document' };

  const person = nextToSign(draft);
  if (!person) return undefined;
  const name = draft.people.length > 1 && shortNameOf(person);
  return draft.late
    ? {
        kind: 'photo',
        label: name ? `Photograph ${name}’s line` : 'Photograph the line',
        personId: person.id,
      }
    : { kind: 'signature', label: `Hand to ${name || 'signer'}`, personId: person.id };
}

/**
 * One row, led by the next step: each signature in turn, then Submit. Above a keyboard it only
 * puts that away, since a thumb that overshot a key would lock the entry.
 */
export function EditorFooter({ onReady }: { onReady(): void }) {
  const { openSheet } = useEditing();
  const submit = useSubmit();
  const handTo = useHandOver();
  const photographLine = usePaperLine();
  const typing = useKeyboardShown();
  const submitting = useEditorView((view) => view.submitting);
  const declining = useEditorView(({ sheet }) => sheet?.name === 'decline');
  const step = useDraft(nextStep);

  // The last signature arrives behind signer mode, where nothing can scroll.
  const ready = !useIsHidden() && !step;
  const sayReady = useEffectEvent(onReady);
  useEffect(() => {
    if (ready) sayReady();
  }, [ready]);

  function take({ kind, personId }: Step) {
    if (kind === 'documents') openSheet({ name: 'titles' });
    else if (kind === 'photo' && personId) photographLine(personId);
    else handTo(personId);
  }

  const steps = step ? (
    <ButtonRow>
      <Button label="Submit" variant="tinted" busy={submitting} onPress={() => submit()} />
      <Button
        fill
        label={step.label}
        variant={step.kind === 'signer' ? 'tinted' : 'filled'}
        disabled={submitting}
        onPress={() => take(step)}
      />
    </ButtonRow>
  ) : (
    <Button
      label={submitting ? 'Adding your location and locking…' : 'Submit'}
      icon="lock-closed"
      busy={submitting}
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
