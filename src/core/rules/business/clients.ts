import { groupBy } from '../../lists';
import { CLIENT, USUAL_TERMS_DAYS, type Client } from '../../model/business';
import type { Journal } from '../../model/journal';
import { anyOf, plainWords } from '../typing/plain-words';

const LEGAL_FORM = /^the | (co|company|corp|corporation|inc|llc|llp|ltd|pllc|pc)\b/g;

const COMPANY_WORD = anyOf(
  'title|escrow|signings?|closings?|settlements?|notary|notaries|services?|solutions|agency|abstract',
  'bank|credit union|mortgage|lending|loans|financial|realty|law|legal|attorneys?|hospital|group|partners',
  'co|company|corp|corporation|inc|llc|llp|ltd|pllc|pc',
);

export const soundsLikeCompany = (name: string): boolean => COMPANY_WORD.test(plainWords(name));

/** Equal for "Harbor Title Co." and "HARBOR TITLE". */
export const clientKey = (name: string): string => plainWords(name).replace(LEGAL_FORM, '') || name;

export const newClient = (id: string, name: string): Client => ({
  id,
  name,
  termsDays: USUAL_TERMS_DAYS,
  method: 'check',
});

export interface Clients {
  /** By name, the retired ones too. */
  all: Client[];
  named(name: string): Client | undefined;
  /** One that a phone deleted while another gave it a job still has a name to show. */
  of(job: { clientId?: string }): Client | undefined;
  idsOf(client: { id: string }): string[];
}

/** Two phones can each add the same client, so those of one name count as one. */
export function clientsFrom(stored: Client[]): Clients {
  const activeFirst = [...stored].sort((one, other) => Number(!!one.retired) - Number(!!other.retired));
  const namesakes = groupBy(activeFirst, ({ name }) => clientKey(name));
  const byId = new Map([...namesakes.values()].flatMap((same) => same.map(({ id }) => [id, same])));
  return {
    all: [...namesakes.values()].flatMap((same) => same.slice(0, 1)),
    named: (name) => namesakes.get(clientKey(name))?.[0],
    of: ({ clientId }) =>
      clientId ? (byId.get(clientId)?.[0] ?? newClient(clientId, 'Deleted client')) : undefined,
    idsOf: ({ id }) => byId.get(id)?.map((one) => one.id) ?? [id],
  };
}

/** Saves its namesakes with it, so that a new name does not part them. */
export const saveClient = ({ items }: Journal, clients: Clients, client: Client): Promise<void> =>
  items.saveAll(
    CLIENT,
    clients.idsOf(client).map((id) => ({ ...client, id })),
  );

/** One that has jobs only leaves the lists: what it owes and what it paid stay under its name. */
export async function removeClient(journal: Journal, clients: Clients, client: Client): Promise<void> {
  const ids = clients.idsOf(client);
  const drafted = (await journal.drafts.list()).some(({ job }) => ids.includes(job?.clientId ?? ''));
  const hasJobs = drafted || (await journal.jobs.ofClients(ids, 1)).length > 0;
  await (hasJobs
    ? saveClient(journal, clients, { ...client, retired: true })
    : journal.items.remove(CLIENT, ids));
}
