import { useState } from 'react';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { SortableList } from '@/components/reorder/SortableList';
import { LIMITS } from '@/core/limits';
import { keysOf } from '@/core/lists';
import { stateName } from '@/core/rules/commission';
import { hasRoomForField } from '@/core/rules/template/editing';
import { Button, Screen, Section, Text, useToast } from '@/design';
import { goBack } from '@/navigation/go-back';

import { FieldRow } from './FieldRow';
import { FieldSheet } from './FieldSheet';
import { OwnFieldSheet } from './OwnFieldSheet';
import { keyOfField, useTemplateEditor } from './useTemplateEditor';
import { forCommission, type AboutCommission } from '../commissions/route-commission';
import { useOfferPreset } from '../states/useOfferPreset';

const SECTIONS = { signer: 'For each signer', document: 'For each document', entry: 'For the entry' };

export const TemplateScreen = forCommission(StateTemplate);

function StateTemplate({ commission }: AboutCommission) {
  const editor = useTemplateEditor(commission);
  const { template } = commission;
  const offerPreset = useOfferPreset(commission);
  const toast = useToast();
  const scroller = useAnimatedRef<ScrollView>();
  const [openKey, setOpenKey] = useState<string>();
  const [adding, setAdding] = useState(false);
  const openField = template.find(({ key }) => key === openKey);

  function addField() {
    if (hasRoomForField(template)) setAdding(true);
    else toast(`You can have up to ${LIMITS.customFields} fields of your own.`, { failed: true });
  }

  return (
    <Screen
      title="Template"
      subtitle={stateName(commission)}
      onBack={goBack}
      scrollRef={scroller}
      actions={<Button label="Add field" icon="add" variant="text" onPress={addField} />}
    >
      <Text variant="supporting" ink="secondary">
        Choose what new entries record. Tap a field to require it, or drag it by its handle. Submitted entries
        don’t change.
      </Text>
      {keysOf(SECTIONS).map((scope) => (
        <Section key={scope} title={SECTIONS[scope]}>
          <SortableList
            items={template.filter((field) => field.scope === scope)}
            keyOf={keyOfField}
            scroller={scroller}
            onReorder={editor.reorder}
          >
            {(field) => <FieldRow editor={editor} field={field} onOpen={() => setOpenKey(field.key)} />}
          </SortableList>
        </Section>
      ))}
      <Button label={`Reset to the ${stateName(commission)} preset`} variant="tinted" onPress={offerPreset} />
      {openField && <FieldSheet editor={editor} field={openField} onClose={() => setOpenKey(undefined)} />}
      {adding && <OwnFieldSheet editor={editor} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
