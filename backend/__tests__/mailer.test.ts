import { startMailCatcher } from '../../dev/runner/mail-catcher';
import { needsTls, smtpMailer } from '../mailer';

it.each([
  ['smtp://user:secret@mail.example.com:587', true],
  ['smtp://relay:25?requireTLS=false', false],
  ['smtp://localhost:25', false],
])('insists on TLS for %s: %s', (url, insists) => expect(needsTls(url)).toBe(insists));

it('logs a failure, and sends nothing, when TLS is needed and not offered', async () => {
  const caught = [];
  const url = await startMailCatcher((mail) => caught.push(mail));
  const mail = { to: 'notary@example.com', subject: 'Your code', text: '12345678' };
  const logged = await new Promise((error) => smtpMailer(`${url}?requireTLS=true`, { error })(mail));
  expect([logged.error.code, caught]).toEqual(['ETLS', []]);
});
