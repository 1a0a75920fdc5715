import { addMinutes } from 'date-fns/addMinutes';

import { startMailCatcher } from '../../dev/runner/mail-catcher';
import { startMemoryServer } from '../../dev/server/memory/start';
import { startScratchServer } from '../../dev/server/start';
import { createMailer } from '../mail/mailer';
import { needsTls, smtpDelivery } from '../mail/smtp';

const mail = { to: 'notary@example.com', subject: 'Your code', text: '12345678' };

it.each([
  ['smtp://user:secret@mail.example.com:587', true],
  ['smtp://relay:25?requireTLS=false', false],
  ['smtp://localhost:25', false],
])('insists on TLS for %s: %s', (url, insists) => expect(needsTls(url)).toBe(insists));

it('sends nothing when TLS is needed and not offered', async () => {
  const caught = [];
  const url = await startMailCatcher((each) => caught.push(each));
  await expect(smtpDelivery(`${url}?requireTLS=true`)(mail)).rejects.toMatchObject({ code: 'ETLS' });
  expect(caught).toEqual([]);
});

describe.each([
  ['PostgreSQL', startScratchServer],
  ['memory', startMemoryServer],
])('a mail that fails, on %s', (_store, start) => {
  let server;
  beforeAll(async () => (server = await start()));
  afterAll(() => server.stop());

  it('is logged, and sent once by any instance when mail works again, unless its code has expired', async () => {
    let time = new Date();
    const services = { store: server.store, log: { error: vi.fn() }, now: () => time };
    const failing = createMailer(() => Promise.reject(new Error('Down')), services);
    failing.send({ ...mail, expiresAt: addMinutes(time, 30) });
    failing.send({ ...mail, subject: 'A notice' });
    await failing.finish();
    await failing.retry();
    await failing.retry();
    expect(services.log.error).toHaveBeenCalledTimes(4);

    time = addMinutes(time, 31);
    const caught = [];
    const working = createMailer(
      smtpDelivery(await startMailCatcher((each) => caught.push(each)), mail.to),
      services,
    );
    await working.retry();
    await working.retry();
    expect(caught).toMatchObject([{ to: mail.to, subject: 'A notice' }]);
  });
});
