import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { DeliverActions } from '@/components/tasks/DeliverActions';
import { explain } from '@/core/errors';
import { placesToCheck } from '@/core/output/requests/no-entry';
import { letterAnswer, noEntryLetter } from '@/core/output/requests/no-entry-letter';
import type { Answer, CopyRequest } from '@/core/rules/requests/request';
import {
  Banner,
  Card,
  CheckRow,
  FailedState,
  ListGroup,
  ListRow,
  Section,
  Sheet,
  Skeleton,
  Text,
} from '@/design';
import { openEntry } from '@/navigation/open-entry';
import { useJournal } from '@/providers/journal';
import { useServices } from '@/providers/services';

import { AnswerSheet } from './AnswerSheet';

/** The letter that the journal holds no such entry. */
export function LetterSheet({ request, onClose }: { request: CopyRequest; onClose(): void }) {
  const journal = useJournal();
  const { clock, cryptography } = useServices();
  const [checked, setChecked] = useState<string[]>([]);
  const [made, setMade] = useState<Answer>();
  const {
    data: places,
    error,
    refetch,
  } = useQuery({
    queryKey: ['entries', 'places-to-check', { ...request, answers: undefined }],
    queryFn: () => placesToCheck(journal, request),
    gcTime: 0,
  });
  const letter = letterAnswer(request);
  const isChecked = !!places?.every(({ label }) => checked.includes(label));

  function read(entryId: string) {
    onClose();
    openEntry(entryId);
  }

  const footer = isChecked && !error && (
    <DeliverActions
      printable
      make={() => noEntryLetter({ journal, clock }, request, checked).finally(() => void refetch())}
      onGone={() => setMade({ id: cryptography.randomId(), ...letter })}
    />
  );
  return (
    <Sheet title="No such entry" onClose={onClose} footer={footer}>
      {error && (
        <FailedState
          title="The journal wasn’t searched"
          message={explain(error)}
          onRetry={() => void refetch()}
        />
      )}
      {!places && !error && <Skeleton />}
      {places?.length === 0 && (
        <Banner
          tone="success"
          message="Sealbook found nothing like it. A name spelled another way would not be found."
        />
      )}
      {!!places?.length && (
        <>
          <Banner tone="warning" message="It could be in one of these. Look before you write." />
          <ListGroup>
            {places.map(({ entryId, ...place }) => (
              <ListRow
                key={place.label}
                strong
                {...place}
                onPress={entryId ? () => read(entryId) : undefined}
              />
            ))}
            <CheckRow
              label="I looked, and it is not there"
              value={isChecked}
              onChange={(on) => setChecked(on ? places.map(({ label }) => label) : [])}
            />
          </ListGroup>
        </>
      )}
      <Section title="The letter says">
        <Card>
          {letter.wording?.map((text) => (
            <Text key={text}>{text}</Text>
          ))}
        </Card>
      </Section>
      {made && (
        <AnswerSheet answer={made} request={request} onGiven={onClose} onClose={() => setMade(undefined)} />
      )}
    </Sheet>
  );
}
