import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDeferredValue, useState } from 'react';

import { explain } from '@/core/errors';
import { formatDate, today } from '@/core/model/display';
import type { DraftPerson } from '@/core/model/draft';
import { formatAddress } from '@/core/model/facts';
import { fullName } from '@/core/model/parts';
import { hasIdDetails } from '@/core/rules/draft/identity';
import { addPerson, changePerson, newPerson } from '@/core/rules/draft/person-edits';
import {
  asReturning,
  findReturningSigners,
  isEnoughOfAName,
  type ReturningSigner,
} from '@/core/rules/draft/returning';
import { isHolder } from '@/core/rules/draft/scanning';
import { FailedState, ListGroup, ListRow, Pill, SearchField, Sheet, Skeleton, Text } from '@/design';
import { useJournal } from '@/providers/journal';
import { useServices } from '@/providers/services';

import { useEditing } from '../editing';

export function ReturningSheet() {
  const { cryptography } = useServices();
  const { template, current, edit, openSheet, closeSheet } = useEditing();
  const [text, setText] = useState('');
  const name = useDeferredValue(text.trim());

  /** Someone who is in the draft already is not added again, and keeps any ID that they have there. */
  async function onPick(signer: ReturningSigner) {
    const returning = asReturning(newPerson(cryptography.randomId(), 'signer'), signer, template);
    const present = current().people.find((person) => isHolder(person, returning));
    const fillIn = (person: DraftPerson) =>
      hasIdDetails(person) ? person : asReturning(person, signer, template);
    if (await edit(present ? changePerson(present.id, fillIn) : addPerson(returning))) {
      openSheet({ name: 'person', id: (present ?? returning).id });
    }
  }

  return (
    <Sheet title="Returning signer" onClose={closeSheet}>
      <SearchField
        label="Signer’s name"
        placeholder="First or last name"
        autoFocus
        value={text}
        onChangeText={setText}
      />
      {isEnoughOfAName(name) ? (
        <Matches name={name} onPick={onPick} />
      ) : (
        <Text ink="secondary">Type the first letters of their name. No names show until you do.</Text>
      )}
    </Sheet>
  );
}

function Matches({ name, onPick }: { name: string; onPick(signer: ReturningSigner): void }) {
  const journal = useJournal();
  const date = today(useServices().clock);
  const matches = useQuery({
    queryKey: ['entries', 'returning', name],
    queryFn: () => findReturningSigners(journal, name),
    placeholderData: keepPreviousData,
  });

  if (matches.isError) {
    const retry = () => void matches.refetch();
    return <FailedState title="The search didn’t work" message={explain(matches.error)} onRetry={retry} />;
  }
  if (!matches.data) return <Skeleton cards={1} />;
  if (matches.data.length === 0) return <Text ink="secondary">No earlier signer has that name.</Text>;
  return (
    <ListGroup>
      {matches.data.map((signer) => {
        const { id, city, region, idExpires } = signer.person;
        const details = [formatAddress({ city, region }), `Last signed ${formatDate(signer.lastSigned)}`];
        return (
          <ListRow
            key={id}
            label={fullName(signer.person)}
            detail={details.filter(Boolean).join(' · ')}
            trailing={idExpires && idExpires < date ? <Pill label="ID expired" tone="danger" /> : undefined}
            onPress={() => onPick(signer)}
          />
        );
      })}
    </ListGroup>
  );
}
