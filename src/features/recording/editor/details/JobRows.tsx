import { JobTermsSheet } from '@/components/jobs/JobTermsSheet';
import { useClients } from '@/components/jobs/useClients';
import { formatPhone } from '@/core/model/display';
import { withJob } from '@/core/rules/business/draft-job';
import { nameOf, peopleIn } from '@/core/rules/draft/parts';
import { signersAddress } from '@/core/rules/draft/with-habits';
import { cleanLine } from '@/core/rules/typing/text';
import { ActionRow, Button, ListRow, useChoose, useToast } from '@/design';
import { usePhone } from '@/providers/services';

import { useDraft, useEditing } from '../editing';

/** For a draft that was booked ahead. */
export function ReachRow() {
  const { handoff } = usePhone();
  const { current } = useEditing();
  const choose = useChoose();
  const toast = useToast();
  const reachable = () => peopleIn(current(), 'signer').filter(({ typed }) => typed.phone?.trim());
  const booked = useDraft(({ appointmentAt, job, late }) => !late && !!(appointmentAt ?? job));
  const callable = useDraft(() => booked && reachable().length > 0);
  // As it was entered: the usual place may be the notary's own office.
  const address = useDraft((draft) => booked && (cleanLine(current().typed.place) || signersAddress(draft)));
  if (!callable && !address) return null;

  async function call() {
    const options = reachable().map((one) => ({
      value: one.id,
      label: nameOf(one),
      detail: formatPhone(one.typed.phone ?? ''),
    }));
    const id = options.length > 1 ? await choose({ title: 'Call', options }) : options[0]?.value;
    const number = options.find(({ value }) => value === id)?.detail;
    // An extension would be dialed as part of the number.
    if (number && !(await handoff.call(number.replace(/(\d) *[a-z#,/].*/i, '$1'))))
      toast(`This device can’t call ${number}`, { failed: true });
  }

  async function drive(to: string) {
    if (!(await handoff.directions(to))) toast('This device has no maps app', { failed: true });
  }

  return (
    <ActionRow>
      {callable && <Button label="Call" icon="call-outline" variant="text" onPress={call} />}
      {!!address && (
        <Button label="Directions" icon="navigate-outline" variant="text" onPress={() => drive(address)} />
      )}
    </ActionRow>
  );
}

export const JobRow = () => (useDraft(({ job }) => !!job) ? <NamedJob /> : null);

const MOST_NOTE_CHARACTERS = 80;

function NamedJob() {
  const { openSheet } = useEditing();
  const job = useDraft((draft) => draft.job ?? {});
  const notes = job.notes?.replaceAll('\n', ' · ') ?? '';
  const start = notes.length > MOST_NOTE_CHARACTERS ? `${notes.slice(0, MOST_NOTE_CHARACTERS)}…` : notes;
  return (
    <ListRow
      strong
      testID="job"
      icon="briefcase-outline"
      label={useClients()?.of(job)?.name ?? (job.clientId ? 'Client' : 'No client')}
      detail={[job.orderNumber && `Order ${job.orderNumber}`, start].filter(Boolean).join(' · ')}
      onPress={() => openSheet({ name: 'job' })}
    />
  );
}

export function JobSheet() {
  const { current, edit, closeSheet } = useEditing();
  const clients = useClients();
  return (
    <JobTermsSheet
      terms={current().job ?? {}}
      onSave={(job) => edit(withJob(job, clients?.of(job)))}
      onClose={closeSheet}
    />
  );
}
