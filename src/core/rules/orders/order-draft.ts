import { splitName } from './people';
import type { Order } from './read-order';
import { momentOf, toTypedTime } from './when';
import { ExplainedError } from '../../errors';
import { LIMITS } from '../../limits';
import { CLIENT } from '../../model/business';
import { formatDate, formatMoney } from '../../model/display';
import type { Draft } from '../../model/draft';
import type { Journal } from '../../model/journal';
import type { Clock } from '../../ports/clock';
import { readClients } from '../business/books';
import { newClient } from '../business/clients';
import { applyTemplate } from '../draft/apply-template';
import { commissionOfDraft, startDraft } from '../draft/commission';
import { fieldOf } from '../draft/fields';
import { addPerson, newPerson } from '../draft/person-edits';
import { cleanLine, fitting } from '../typing/text';

interface Making {
  journal: Journal;
  clock: Clock;
  randomId(): string;
}

async function clientFor({ company, feeCents }: Order, { journal, randomId }: Making) {
  if (!company) return undefined;
  const known = (await readClients(journal)).named(company) ?? newClient(randomId(), company);
  const client = {
    ...known,
    usualFeeCents: known.usualFeeCents ?? (feeCents || undefined),
    retired: undefined,
  };
  await journal.items.save(CLIENT, client);
  return client;
}

/** Resolves to the draft's id. What the draft has no field for stays in the job's notes, outside the journal. */
export async function draftFromOrder(order: Order, making: Making): Promise<string> {
  const { journal, clock, randomId } = making;
  const blank = startDraft(journal, randomId());
  const template = commissionOfDraft(journal.settings.getState().held, blank)?.template;
  if (!template) throw new ExplainedError('Your template has not reached this phone yet.');
  const signers = order.signers
    .map(({ name, phone = '' }) => ({ name: cleanLine(fitting(name)), phone: cleanLine(fitting(phone)) }))
    .filter(({ name, phone }) => name || phone);
  const { date, minutes, place, orderNumber } = order;
  const client = await clientFor(order, making);
  const feeCents = order.feeCents ?? client?.usualFeeCents;
  const jobFee = feeCents === undefined ? undefined : formatMoney(feeCents);
  const appointmentAt = date && minutes !== undefined ? momentOf(date, minutes, clock) : undefined;

  const unless = (field: string, note?: string) => !fieldOf(template, field) && note;
  const notes = [
    date && !appointmentAt && `Date: ${formatDate(date)}`,
    !date && minutes !== undefined && `Time: ${toTypedTime(minutes)}`,
    unless('place', place && `Address: ${place}`),
    unless('fees', jobFee && `Fee: ${jobFee}`),
    ...signers.map(({ name, phone }) => unless('phone', phone && `${name}: ${phone}`)),
    ...order.unplaced,
  ].filter(Boolean);

  const draft = signers.reduce<Draft>(
    (before, { name, phone }) =>
      addPerson({ ...newPerson(randomId(), 'signer'), typed: { ...splitName(name), phone } })(before),
    {
      ...blank,
      appointmentAt,
      typed: { place, jobFee },
      job: {
        clientId: client?.id,
        orderNumber,
        notes: notes.join('\n').slice(0, LIMITS.noteCharacters) || undefined,
      },
    },
  );
  await journal.drafts.save(applyTemplate(draft, template));
  return draft.id;
}
