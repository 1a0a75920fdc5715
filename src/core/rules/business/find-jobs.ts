import { clientsFrom } from './clients';
import { CLIENT, JOB, orderKey, type Client, type Job } from '../../model/business';
import type { ItemReader } from '../../model/items';
import { plainWords, startsWordsOf } from '../typing/plain-words';

const SHORTEST = 2;
const MOST_OF_EACH = 5;

interface Found {
  clients: Client[];
  jobs: { job: Job; client?: Client }[];
}

/** The clients whose name, and the jobs whose order number, starts with what was typed. */
export async function findJobs(items: ItemReader, typed: string): Promise<Found> {
  const [words, key] = [plainWords(typed), orderKey(typed)];
  if (words.length < SHORTEST) return { clients: [], jobs: [] };

  const clients = clientsFrom((await items.list(CLIENT)).items);
  const jobs = key ? (await items.list(JOB, { from: key, to: `${key}~`, limit: MOST_OF_EACH })).items : [];
  const closedUp = (text = '') => plainWords(text).replaceAll(' ', '');
  return {
    clients: clients.all.filter(({ name }) => startsWordsOf(words, plainWords(name))).slice(0, MOST_OF_EACH),
    jobs: jobs
      .filter(({ orderNumber }) => closedUp(orderNumber).includes(closedUp(words.replace(/^order /, ''))))
      .map((job) => ({ job, client: clients.of(job) })),
  };
}
