import type { DraftPerson } from '@/core/model/draft';
import { findPerson } from '@/core/rules/draft/parts';

import { useDraft } from '../editing';

/** Undefined for the moment between a person's removal and their card's. */
export function usePerson<Part>(id: string, select: (person: DraftPerson) => Part): Part | undefined {
  return useDraft((draft) => {
    const person = findPerson(draft, id);
    return person && select(person);
  });
}
