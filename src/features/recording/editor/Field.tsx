import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, type View } from 'react-native';

import { isAt, type Spot } from '@/core/rules/draft/problems';
import type { Slot } from '@/core/rules/draft/slots';
import { Banner, Column, Row, TextField, useCramped, type TextFieldProps } from '@/design';

import { useDraft, useEditing, useEditorView } from './editing';
import { useNextKey } from './useNextKey';

const useProblemAt = (spot: Spot) =>
  useEditorView(({ problems }) => problems.find((problem) => isAt(spot, problem))?.message);

/** Lays fields out from top to bottom, with neighboring halves side by side. */
export function Fields({ children }: { children: ReactNode }) {
  return (
    <Row wrap gap="md" align="flex-start">
      {children}
    </Row>
  );
}

interface FieldProps {
  spot: Spot;
  half?: boolean;
  children(error: string | undefined): ReactNode;
}

/** A place that Submit can highlight and scroll to. */
export function Field({ spot, half, children }: FieldProps) {
  const { view, scrollTo } = useEditing();
  const cramped = useCramped();
  const frame = useRef<View>(null);
  const wanted = useEditorView(({ scrollTarget }) => isAt(spot, scrollTarget));
  useEffect(() => {
    if (!wanted || !frame.current) return;
    scrollTo(frame.current);
    view.setState({ scrollTarget: undefined });
  }, [wanted, scrollTo, view]);

  return (
    <Column ref={frame} collapsable={false} gap="sm" style={half && !cramped ? styles.half : styles.whole}>
      {children(useProblemAt(spot))}
    </Column>
  );
}

/** For a problem that belongs to no one control. It takes no room until there is one. */
export function ProblemBanner({ spot }: { spot: Spot }) {
  const message = useProblemAt(spot);
  return (
    !!message && (
      <Field spot={spot}>{() => <Banner tone="danger" icon="alert-circle" message={message} />}</Field>
    )
  );
}

interface Typing extends Partial<ReturnType<typeof useNextKey>> {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
}

interface SlotFieldProps {
  slot: Slot;
  half?: boolean;
  /** Its Return key starts a line, and does not move on. */
  multiline?: boolean;
  children(typing: Typing): ReactNode;
}

/** Ties any kind of text input to its place in the draft. */
export function SlotField({ slot, half, multiline, children }: SlotFieldProps) {
  const { edit } = useEditing();
  const value = useDraft(slot.read) ?? '';
  const nextKey = useNextKey(slot.ownerId);
  const onChangeText = (text: string) => edit(slot.write(text));
  return (
    <Field spot={slot} half={half}>
      {(error) => children({ value, error, onChangeText, ...(!multiline && nextKey) })}
    </Field>
  );
}

export function SlotTextField({ slot, half, ...input }: Omit<SlotFieldProps, 'children'> & TextFieldProps) {
  return (
    <SlotField slot={slot} half={half} multiline={input.multiline}>
      {(typing) => <TextField {...input} {...typing} />}
    </SlotField>
  );
}

const styles = StyleSheet.create({
  whole: { width: '100%' },
  half: { flexBasis: '40%', flexGrow: 1 },
});
