import { pickActType } from '@/core/draft/document-edits';
import { hasOtherAct } from '@/core/draft/parts';
import { entrySlot } from '@/core/draft/slots';
import { ACT_TYPES } from '@/core/entry/vocabulary';
import { ChoiceChips, Section } from '@/design';

import { useDraft, useEditing } from './editing';
import { SlotTextField } from './Field';

export function ActSection() {
  const { edit } = useEditing();
  const actType = useDraft((draft) => draft.actType);
  const other = useDraft(hasOtherAct);
  return (
    <Section title="Act type">
      <ChoiceChips
        label="Act type"
        hideLabel
        options={ACT_TYPES}
        value={actType}
        onChange={(picked) => edit(pickActType(picked))}
      />
      {other && (
        <SlotTextField
          slot={entrySlot('actTypeOther')}
          label="Name of the act"
          placeholder="Such as signature witnessing"
          required
        />
      )}
    </Section>
  );
}
