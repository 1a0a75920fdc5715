import { ACT_TYPES, MODES, type ActType } from '@/core/model/vocabulary';
import { formatAppointment } from '@/core/rules/draft/appointment';
import { pickActType } from '@/core/rules/draft/document-edits';
import { hasMixedActs, hasOtherAct, mainActType } from '@/core/rules/draft/parts';
import { performedOf } from '@/core/rules/draft/timing';
import { cleanLine } from '@/core/rules/typing/text';
import { ListGroup, ListRow, ValueRow } from '@/design';
import { useToday } from '@/providers/useNow';

import { placeLeads, useDraft, useEditing, WHEN_KEYS } from '../editing';
import { CommissionRow } from './CommissionRow';
import { JobRow, ReachRow } from './JobRows';
import { PlaceRow } from './PlaceRow';
import { ActRow } from '../inputs/ActRow';
import { useProblemOf } from '../inputs/useSlot';

/** The head of the summary: the appointment, the act, and when, how and where it takes place. */
export function OccasionGroup() {
  const { template } = useEditing();
  return (
    <ListGroup>
      <AppointmentRow />
      <JobRow />
      <ReachRow />
      <CommissionRow />
      <EntryActRow />
      <WhenRow />
      {placeLeads(template) && <PlaceRow />}
    </ListGroup>
  );
}

function AppointmentRow() {
  const { clock, openSheet } = useEditing();
  const [at, typed] = useDraft((draft) => [draft.appointmentAt, draft.typed.label]);
  const label = cleanLine(typed);
  useToday();
  if (!at && !label) return null;
  return (
    <ListRow
      strong
      icon="calendar-outline"
      label={at ? formatAppointment(at, clock) : label}
      detail={at ? label || 'Appointment' : 'No appointment'}
      onPress={() => openSheet({ name: 'when' })}
    />
  );
}

function EntryActRow() {
  const { edit, ask } = useEditing();
  const actType = useDraft(mainActType);
  const mixed = useDraft(hasMixedActs);
  const otherAct = useDraft(hasOtherAct);

  async function pick(picked: ActType) {
    const question = {
      title: 'Change every document?',
      message: `The documents have different act types, and all of them would become “${ACT_TYPES[picked]}”. To change just one, open it in the list.`,
      confirmLabel: 'Change them all',
    };
    if (!mixed || (await ask(question))) await edit(pickActType(picked));
  }

  return (
    <ActRow
      value={actType}
      shownAs={mixed ? 'Varies by document' : undefined}
      named={otherAct}
      onChange={pick}
    />
  );
}

function WhenRow() {
  const { clock, openSheet } = useEditing();
  const at = useDraft(
    (draft) => performedOf(draft)?.at ?? draft.people.find(({ signing }) => signing)?.signing?.signedAt,
  );
  const how = useDraft(
    ({ mode = 'in_person', late }) => `${MODES[mode].toLowerCase()}${late ? ', late' : ''}`,
  );
  const error = useProblemOf(({ key }) => WHEN_KEYS.includes(key));
  useToday();
  const when = at ? formatAppointment(at, clock).replace('Today, ', '') : 'Now';
  return (
    <ValueRow
      label="When and how"
      value={`${when}, ${how}`}
      error={error}
      onPress={() => openSheet({ name: 'when' })}
    />
  );
}
