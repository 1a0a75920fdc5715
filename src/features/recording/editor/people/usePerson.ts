import { useMemo } from 'react';

import { formatDate, today } from '@/core/model/display';
import type { Draft, DraftPerson } from '@/core/model/draft';
import { mayBeForeign } from '@/core/rules/draft/identity';
import { findPerson } from '@/core/rules/draft/parts';
import { dayOfAct } from '@/core/rules/draft/timing';
import { expiredIdVerdict } from '@/core/rules/states';
import { parseDate } from '@/core/rules/typing/date';

import { useDraft, useEditing } from '../editing';

/** Undefined for the moment between a person's removal and their row's. */
export function usePerson<Part>(
  id: string,
  select: (person: DraftPerson, draft: Draft) => Part,
): Part | undefined {
  return useDraft((draft) => {
    const person = findPerson(draft, id);
    return person && select(person, draft);
  });
}

/** What to say of their ID, if it had expired by the day of the act. */
export function useExpiry(id: string): string | undefined {
  const { commission, clock } = useEditing();
  const day = useDraft((draft) => dayOfAct(draft, today(clock)));
  // A selector runs on every keystroke, so the dates are parsed outside it.
  const card = usePerson(id, (person) => {
    const {
      idMethod,
      idExpired,
      typed: { idIssued, idExpires },
    } = person;
    return idMethod === 'id' && { idIssued, idExpires, idExpired, foreignId: mayBeForeign(person) };
  });
  return useMemo(() => {
    if (!card) return undefined;
    const dateOf = (field: 'idIssued' | 'idExpires') =>
      parseDate(card[field], { field, today: day, foreignId: card.foreignId }).value;
    const idExpires = dateOf('idExpires');
    if (!idExpires) return card.idExpired && 'It had expired when it was scanned, and the entry will say so.';
    const verdict = expiredIdVerdict(commission.state, { idExpires, idIssued: dateOf('idIssued') }, day);
    return verdict && `It expired on ${formatDate(idExpires)}. ${verdict.message}`;
  }, [card, day, commission]);
}
