import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useState } from 'react';

import { MODES, type Mode } from '@/core/model/vocabulary';
import { formatAppointment } from '@/core/rules/draft/appointment';
import { entrySituation, fieldsFor } from '@/core/rules/draft/fields';
import { entrySlots } from '@/core/rules/draft/slots';
import { isUntimed, tookPlace } from '@/core/rules/draft/timing';
import { barsSignature, whyNotRemote } from '@/core/rules/states';
import {
  ActionRow,
  Banner,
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

/** A way to open the picker, and the picker for as long as it is open. */
function useTimePicker(title: string, start: Date | string, onPick: (time: Date) => void) {
  const { DatePicker } = useServices();
  const [open, setOpen] = useState(false);
  function pick(time: Date) {
    setOpen(false);
    onPick(time);
  }
  const picker = open && (
    <DatePicker
      title={title}
      mode="datetime"
      value={new Date(start)}
      onCancel={() => setOpen(false)}
      onPick={pick}
    />
  );
  return [() => setOpen(true), picker] as const;
}

function Appointment() {
  const { clock, edit } = useEditing();
  const at = useDraft(({ appointmentAt }) => appointmentAt);
  const label = useEntryRows('label');
  const setTime = (time?: Date) => edit((draft) => ({ ...draft, appointmentAt: time?.toISOString() }));
  const [pick, picker] = useTimePicker('Appointment', at ?? addHours(startOfHour(clock.now()), 1), setTime);
  return (
    <Section title="Preparing ahead">
      <ListGroup>
        <ValueRow
          label="Appointment"
          value={at && formatAppointment(at, clock)}
          placeholder="Set"
          onPress={pick}
        />
        {label}
        {!!at && (
          <ActionRow>
            <Button label="Clear the appointment" variant="text" onPress={() => setTime()} />
          </ActionRow>
        )}
      </ListGroup>
      {picker}
    </Section>
  );
}

function How() {
  const { commission, edit } = useEditing();
  const value = useDraft(({ mode = 'in_person' }) => mode);
  const hasSession =
    useDraft(isUntimed) && (value === 'remote' || barsSignature(commission.state, 'signer', value));
  const notAllowed = value === 'remote' && whyNotRemote(commission.state);
  const rows = useEntryRows('platform', 'recording');
  return (
    <Section title="How it takes place">
      <ChoiceList
        label="How it takes place"
        options={WAYS}
        value={value}
        onChange={(mode) => edit((draft) => ({ ...draft, mode }))}
      />
      {!!notAllowed && <Banner tone="warning" message={notAllowed} />}
      {rows.length > 0 && (
        <ListGroup>
          {hasSession && <SessionTime />}
          {rows}
        </ListGroup>
      )}
    </Section>
  );
}

/** No signature on this phone dates a remote act. */
function SessionTime() {
  const { clock, edit } = useEditing();
  const at = useDraft(({ session }) => session?.at);
  const label = 'Time of the session';
  const [pick, picker] = useTimePicker(label, at ?? clock.now(), (time) =>
    edit(tookPlace('session', time, clock)),
  );
  return (
    <>
      <ValueRow label={label} value={at ? formatAppointment(at, clock) : 'Now'} onPress={pick} />
      {picker}
    </>
  );
}

function Lateness() {
  const { clock, edit } = useEditing();
  const at = useDraft(({ late }) => late?.at);
  const reason = useEntryRows('lateReason');
  const setTime = (time?: Date) => edit(tookPlace('late', time, clock));
  const [pick, picker] = useTimePicker('When it took place', at ?? startOfHour(clock.now()), setTime);
  return (
    <Section title="Already done">
      <ListGroup>
        <SwitchRow
          label="Late entry"
          aria-label="Late entry"
          detail="The act took place earlier, without this phone"
          value={!!at}
          onChange={(late) => (late ? pick() : setTime())}
        />
        {!!at && <ValueRow label="It took place" value={formatAppointment(at, clock)} onPress={pick} />}
        {reason}
      </ListGroup>
      {picker}
    </Section>
  );
}
