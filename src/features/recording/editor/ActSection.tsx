import { ACT_TYPES, type ActType } from '@/core/model/vocabulary';
import { pickActType } from '@/core/rules/draft/document-edits';
import { hasMixedActs, hasOtherAct, mainActType } from '@/core/rules/draft/parts';
import { entrySlot } from '@/core/rules/draft/slots';
import { ChoiceChips, Section, Text } from '@/design';

import { useDraft, useEditing } from './editing';
import { SlotTextField } from './Field';

export function ActSection() {
  const { edit, ask } = useEditing();
  const actType = useDraft(mainActType);
  const mixed = useDraft(hasMixedActs);
  const other = useDraft(hasOtherAct);

  async function pick(picked: ActType) {
    const question = {
      title: 'Change every document?',
      message: `The documents have different act types, and all of them would become “${ACT_TYPES[picked]}”. To change just one, open it in the list.`,
      confirmLabel: 'Change them all',
    };
    if (!mixed || (await ask(question))) await edit(pickActType(picked));
  }

  return (
    <Section
      title="Act type"
      aside={
        mixed && (
          <Text variant="label" ink="secondary">
            Some documents differ
          </Text>
        )
      }
    >
      <ChoiceChips label="Act type" hideLabel options={ACT_TYPES} value={actType} onChange={pick} />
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
