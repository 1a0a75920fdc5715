import { useState } from 'react';

import { distinct, keysOf } from '@/core/lists';
import { ACT_TYPES, type ActType } from '@/core/model/vocabulary';
import { fieldsFor } from '@/core/rules/draft/fields';
import { entrySlots } from '@/core/rules/draft/slots';
import { actsAllowed } from '@/core/rules/states';
import { Button, ChoiceList, Sheet, ValueRow } from '@/design';

import { useEditing } from '../editing';
import { InputRow } from './InputRow';

const LABEL = 'Act type';

interface ActRowProps {
  value: ActType;
  /** Stands for the value where no one act is chosen. */
  shownAs?: string;
  /** An act of another type is among them, and needs its name. */
  named: boolean;
  onChange(actType: ActType): void;
}

/** Offers the acts that the state is known to allow, and the rest on request. */
export function ActRow({ value, shownAs, named, onChange }: ActRowProps) {
  const { template, commission } = useEditing();
  const name = fieldsFor(template, 'entry', { otherAct: named }).find(({ key }) => key === 'actTypeOther')
    ?.inputs[0];
  const [listed, setListed] = useState<ActType[]>();
  const close = () => setListed(undefined);
  return (
    <>
      <ValueRow
        label={LABEL}
        value={shownAs ?? ACT_TYPES[value]}
        onPress={() => setListed(distinct([...actsAllowed(commission.state), value]))}
      />
      {name && <InputRow input={name} slot={entrySlots(name)} />}
      {listed && (
        <Sheet title={LABEL} onClose={close}>
          <ChoiceList<ActType>
            label={LABEL}
            options={listed.map((act) => ({ value: act, label: ACT_TYPES[act] }))}
            value={shownAs ? undefined : value}
            onChange={(picked) => {
              close();
              onChange(picked);
            }}
          />
          {listed.length < keysOf(ACT_TYPES).length && (
            <Button label="Show every act" variant="text" onPress={() => setListed(keysOf(ACT_TYPES))} />
          )}
        </Sheet>
      )}
    </>
  );
}
