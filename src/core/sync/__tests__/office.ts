import { accessOf } from '../../../../dev/node/access';
import { quickCryptography } from '../../../../dev/node/cryptography';
import { signInNotary, signUpNotary, type NotaryPhone } from '../../../../dev/node/notary';
import type { RunningServer } from '../../../../dev/server/serve';
import { fetchTransport } from '../../../platform/transport';
import { fromUtf8, toUtf8 } from '../../bytes';
import type { JournalSource } from '../../model/source';
import type { HttpReply, HttpRequest } from '../../ports/network';
import { remoteSource } from '../remote-source';

/** Stands between one phone and the server. */
export type Meddler = (
  request: HttpRequest,
  pass: (changed?: HttpRequest) => Promise<HttpReply>,
) => Promise<HttpReply>;

export const reply = (status: number, body: object) => ({ status, body: toUtf8(JSON.stringify(body)) });

/** `route` is how a request starts, such as "POST /entries/sync". */
export const on =
  (route: string, meddle: Meddler, times = Infinity): Meddler =>
  (request, pass) =>
    `${request.method} ${request.path}`.startsWith(route) && times-- > 0 ? meddle(request, pass) : pass();

export const rewrite =
  <Body>(change: (body: Body) => unknown): Meddler =>
  async (_request, pass) => {
    const { status, body } = await pass();
    const content = JSON.parse(fromUtf8(body));
    change(content);
    return reply(status, content);
  };

export const loseReply: Meddler = (_request, pass) => pass().then(() => Promise.reject(new Error('Lost')));
export const dropRequest: Meddler = () => Promise.reject(new Error('Dropped'));

/** Such as "2 Baker synced", oldest first. */
export async function rowsOf(source: JournalSource) {
  const { items } = await source.summaries({}, { order: 'oldest', limit: 200 });
  return items.map(
    ({ seq, unread, signerNames, syncState }) => `${seq} ${unread ?? signerNames} ${syncState}`,
  );
}

/** A server for the tests of one file, and phones that are closed after each. */
export function openOffice<Server extends RunningServer>(start: () => Promise<Server>) {
  let server: Server;
  const phones: NotaryPhone[] = [];
  beforeAll(async () => void (server = await start()));
  afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.close())));
  afterAll(() => server.stop());

  /** A new notary's, or another of the same notary's. */
  async function newPhone(notary?: NotaryPhone) {
    const line: { meddle?: Meddler; requests: HttpRequest[] } = { requests: [] };
    const transport = (request: HttpRequest) => {
      line.requests.push(request);
      const pass = (changed = request) => fetchTransport(server.url)(changed);
      return line.meddle ? line.meddle(request, pass) : pass();
    };
    const options = { cryptography: quickCryptography };
    const plain = await (notary
      ? signInNotary(transport, notary, options)
      : signUpNotary(transport, options));
    phones.push(plain);

    return Object.assign(plain, {
      line,
      status: () => plain.journal.sync.status.getState(),
      notices: () => plain.journal.sync.status.getState().notices.map(({ title }) => title),
      rows: () => rowsOf(plain.journal),
      viewer: async () => remoteSource(await accessOf(plain.device)),
      notarize: (lastName: string, options?: Parameters<NotaryPhone['record']>[0]) =>
        plain.record({
          signers: [{ firstName: undefined, middleName: undefined, lastName }],
          documents: ['Affidavit'],
          ...options,
        }),
      /** Resolves when the next round to end has ended. */
      roundEnds: () =>
        new Promise<void>((resolve) => {
          plain.journal.sync.status.subscribe((now, before) => before.running && !now.running && resolve());
        }),
    });
  }

  return { newPhone, server: () => server };
}
