import { useState } from 'react';

import type { Draft } from '@/core/model/draft';
import { formatAddress } from '@/core/model/facts';
import { peopleIn } from '@/core/rules/draft/parts';
import { entrySlot } from '@/core/rules/draft/slots';
import { cleanLine } from '@/core/rules/typing/text';
import { Chip, Row, TextField } from '@/design';

import { useDraft, useEditing } from '../editing';
import { SlotField } from '../Field';
import { useHabits } from '../useHabits';

const MY_OFFICE = 'My office';

export function PlaceField({ label, required }: { label: string; required: boolean }) {
  return (
    <SlotField slot={entrySlot('place')}>
      {(typing) => (
        <>
          <TextField
            label={label}
            required={required}
            placeholder="Where the signing takes place"
            autoCapitalize="words"
            {...typing}
          />
          {!typing.value && <PlaceChips onPick={typing.onChangeText} />}
        </>
      )}
    </SlotField>
  );
}

function signersAddress(draft: Draft): string | undefined {
  const signer = peopleIn(draft, 'signer').find(({ typed }) => typed.street);
  return signer && cleanLine(formatAddress(signer.typed));
}

/** A client may be watching, so a place that could be another client's home shows only when asked for. */
function PlaceChips({ onPick }: { onPick(place: string): void }) {
  const { current } = useEditing();
  const { workplaces, otherPlaces } = useHabits();
  const hasAddress = useDraft((draft) => !!signersAddress(draft));
  const [asked, setAsked] = useState(false);
  const shown = workplaces.length > 0 ? workplaces : [MY_OFFICE];
  const hidden = otherPlaces.filter((place) => !shown.includes(place));
  return (
    <Row wrap>
      {hasAddress && (
        <Chip label="Signer’s address" onPress={() => onPick(signersAddress(current()) ?? '')} />
      )}
      {[...shown, ...(asked ? hidden : [])].map((place) => (
        <Chip key={place} label={place} onPress={() => onPick(place)} />
      ))}
      {!asked && hidden.length > 0 && (
        <Chip label="Recent places" icon="time-outline" onPress={() => setAsked(true)} />
      )}
    </Row>
  );
}
