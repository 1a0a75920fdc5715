import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { nextToSign } from '@/core/rules/draft/parts';
import { Banner, Button, Row, SPACE, useKeyboardShown } from '@/design';

import { useDraft, useEditing, useEditorView } from '../editing';
import { DeclineSheet } from './DeclineSheet';
import { FooterStatus } from './FooterStatus';
import { useHandOver } from './useHandOver';
import { useSubmit } from './useSubmit';

/**
 * Its main action is the next step: each signature in turn, then Submit. Above a keyboard it only
 * puts that away, since a thumb that overshot a key would lock the entry.
 */
export function EditorFooter() {
  const submit = useSubmit();
  const handTo = useHandOver();
  const typing = useKeyboardShown();
  const submitting = useEditorView((view) => view.submitting);
  const nextId = useDraft((draft) => nextToSign(draft)?.id);
  const nextRole = useDraft((draft) => (draft.people.length > 0 ? nextToSign(draft)?.role : 'signer'));
  const begun = useDraft(({ people }) => people.length > 0);
  const [declining, setDeclining] = useState(false);
  // Kept here, so that it survives a trip back to a missing name.
  const [reason, setReason] = useState('');

  const steps = (
    <>
      <FooterStatus />
      {nextRole ? (
        <Button
          label={`Hand to ${nextRole}`}
          icon="create-outline"
          variant={begun ? 'filled' : 'outlined'}
          disabled={submitting}
          onPress={() => handTo(nextId)}
        />
      ) : (
        <Button label="Submit" icon="lock-closed" busy={submitting} onPress={() => submit()} />
      )}
      <Row justify="space-evenly" style={styles.others}>
        <Button
          label="Record as declined"
          variant="text"
          disabled={submitting}
          onPress={() => setDeclining(true)}
        />
        {nextRole && <Button label="Submit" variant="text" disabled={submitting} onPress={() => submit()} />}
      </Row>
    </>
  );

  return (
    <>
      <SaveFailure />
      {typing ? (
        <Button label="Done typing" variant="text" style={styles.done} onPress={() => Keyboard.dismiss()} />
      ) : (
        steps
      )}
      {declining && (
        <DeclineSheet
          reason={reason}
          onReason={setReason}
          onRecord={(declinedReason) => {
            setDeclining(false);
            void submit(declinedReason);
          }}
          onClose={() => setDeclining(false)}
        />
      )}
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
  others: { marginTop: -SPACE.xs, marginBottom: -SPACE.md },
  done: { alignSelf: 'flex-end', marginTop: -SPACE.md, marginBottom: -SPACE.sm },
});
