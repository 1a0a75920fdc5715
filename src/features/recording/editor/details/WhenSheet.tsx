import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useState } from 'react';

import { ExplainedError } from '@/core/errors';
import type { Edit } from '@/core/model/draft';
import { zoneAt } from '@/core/model/occasion';
import { MODES, type Mode } from '@/core/model/vocabulary';
import { formatAppointment } from '@/core/rules/draft/appointment';
import { entrySituation, fieldsFor } from '@/core/rules/draft/fields';
import { entrySlots } from '@/core/rules/draft/slots';
import {
  ActionRow,
  Button,
  ChoiceList,
  ListGroup,
  Section,
  SwitchRow,
  ValueRow,
  type Choice,
} from '@/design';
import { useServices } from '@/providers/services';

import { useDraft, useEditing } from '../editing';
import { EditorSheet } from '../EditorSheet';
import { InputRow } from '../inputs/InputRow';

const WAYS: Choice<Mode>[] = [
  { value: 'in_person', label: MODES.in_person, detail: 'On paper, with the signer before you' },
  { value: 'electronic', label: MODES.electronic, detail: 'On a screen, with the signer before you' },
  { value: 'remote', label: MODES.remote, detail: 'By video. Nobody signs this phone.' },
];

export const WhenSheet = () => (
  <EditorSheet title="When and how">
    <Appointment />
    <How />
    <Lateness />
  </EditorSheet>
);

/** The rows of those fields that apply. */
function useEntryRows(...keys: string[]) {
  const { template } = useEditing();
  return fieldsFor(template, 'entry', useDraft(entrySituation))
    .flatMap(({ key, inputs }) => (keys.includes(key) ? inputs : []))
    .map((input) => <InputRow key={input.key} input={input} slot={entrySlots(input)} />);
}

function Appointment() {
  const { DatePicker, clock } = useServices();
  const { edit } = useEditing();
  const at = useDraft(({ appointmentAt }) => appointmentAt);
  const label = useEntryRows('label');
  const [picking, setPicking] = useState(false);
  function setTime(time?: Date) {
    setPicking(false);
    void edit((draft) => ({ ...draft, appointmentAt: time?.toISOString() }));
  }
  return (
    <Section title="Preparing ahead">
      <ListGroup>
        <ValueRow
          label="Appointment"
          value={at && formatAppointment(at, clock)}
          placeholder="Set"
          onPress={() => setPicking(true)}
        />
        {label}
        {!!at && (
          <ActionRow>
            <Button label="Clear the appointment" variant="text" onPress={() => setTime()} />
          </ActionRow>
        )}
      </ListGroup>
      {picking && (
        <DatePicker
          title="Appointment"
          mode="datetime"
          value={at ? new Date(at) : addHours(startOfHour(clock.now()), 1)}
          onCancel={() => setPicking(false)}
          onPick={setTime}
        />
      )}
    </Section>
  );
}

function How() {
  const { edit } = useEditing();
  const value = useDraft(({ mode = 'in_person' }) => mode);
  const rows = useEntryRows('platform', 'recording');
  return (
    <Section title="How it takes place">
      <ChoiceList
        label="How it takes place"
        options={WAYS}
        value={value}
        onChange={(mode) => edit((draft) => ({ ...draft, mode }))}
      />
      {rows.length > 0 && <ListGroup>{rows}</ListGroup>}
    </Section>
  );
}

function Lateness() {
  const { DatePicker, clock } = useServices();
  const { edit } = useEditing();
  const at = useDraft(({ late }) => late?.at);
  const reason = useEntryRows('lateReason');
  const [picking, setPicking] = useState(false);
  const tookPlace =
    (time?: Date): Edit =>
    (draft) => {
      if (time && time > clock.now())
        throw new ExplainedError('That time has not come yet. Choose when the act took place.');
      return { ...draft, late: time && { at: time.toISOString(), ...zoneAt(clock, time) } };
    };
  return (
    <Section title="Already done">
      <ListGroup>
        <SwitchRow
          label="Late entry"
          aria-label="Late entry"
          detail="The act took place earlier, without this phone"
          value={!!at}
          onChange={(late) => (late ? setPicking(true) : edit(tookPlace()))}
        />
        {!!at && (
          <ValueRow
            label="It took place"
            value={formatAppointment(at, clock)}
            onPress={() => setPicking(true)}
          />
        )}
        {reason}
      </ListGroup>
      {picking && (
        <DatePicker
          title="When it took place"
          mode="datetime"
          value={at ? new Date(at) : startOfHour(clock.now())}
          onCancel={() => setPicking(false)}
          onPick={(time) => {
            setPicking(false);
            void edit(tookPlace(time));
          }}
        />
      )}
    </Section>
  );
}
