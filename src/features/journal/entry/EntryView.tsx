import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { explain } from '@/core/errors';
import { formatDate } from '@/core/model/display';
import type { JournalEntry } from '@/core/model/source';
import { UNREAD_WORDS, UnreadError } from '@/core/model/unread';
import { Button, ButtonRow, EmptyState, FailedState, Screen, Sheet, Skeleton, type Action } from '@/design';
import { usePreview } from '@/providers/journal';

import { entryQuery } from './entry-query';
import { EntryBody } from './EntryBody';
import { StillRestoring } from '../list/StillRestoring';
import { EntryPrintSheet } from '../print/EntryPrintSheet';

interface EntryViewProps {
  id: string;
  printLabel: string;
  onBack?(): void;
  headerAction?(entry: JournalEntry): ReactNode;
  /** Leads the footer, in place of printing. */
  nextStep?: Action;
  /** An entry from the server, or its corrections, may not be here to print yet. */
  restoring?: boolean;
}

/** An entry's screen, on the phone and in the viewer. */
export function EntryView({ id, printLabel, onBack, headerAction, nextStep, restoring }: EntryViewProps) {
  const { data: entry, error, isPending, refetch } = useQuery(entryQuery(usePreview(), id));
  const [printing, setPrinting] = useState(false);

  if (error instanceof UnreadError) {
    const { seq, unread } = error.entry;
    const { title, entry: message } = UNREAD_WORDS[unread];
    const icon = unread === 'newer' ? 'cloud-download-outline' : 'alert-circle-outline';
    return (
      <Screen title={`Entry ${seq}`} onBack={onBack}>
        <EmptyState icon={icon} title={title} message={message} />
      </Screen>
    );
  }

  if (!entry) {
    return (
      <Screen title="Entry" onBack={onBack}>
        {isPending && <Skeleton />}
        {error && (
          <FailedState
            title="The entry didn’t load"
            message={explain(error)}
            onRetry={() => void refetch()}
          />
        )}
        {entry === null && (
          <EmptyState
            icon="search"
            title="No such entry"
            message="It is not in this journal. Search for it by name or date."
          />
        )}
      </Screen>
    );
  }

  const mustWait = restoring && !!entry.receivedAt;
  const footer = (
    <ButtonRow>
      <Button
        fill
        label={printLabel}
        variant={nextStep ? 'tinted' : 'filled'}
        onPress={() => setPrinting(true)}
      />
      {nextStep && <Button fill {...nextStep} />}
    </ButtonRow>
  );
  return (
    <Screen
      title={`Entry ${entry.seq}`}
      subtitle={formatDate(entry.record.localDate)}
      onBack={onBack}
      actions={headerAction?.(entry)}
      footer={footer}
    >
      <EntryBody entry={entry} />
      {printing && mustWait && (
        <Sheet title={printLabel} onClose={() => setPrinting(false)}>
          <StillRestoring />
        </Sheet>
      )}
      {printing && !mustWait && <EntryPrintSheet entry={entry} onClose={() => setPrinting(false)} />}
    </Screen>
  );
}
