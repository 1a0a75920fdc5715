import { randomUUID } from 'node:crypto';

import { SAMPLE_COMMISSION } from '../../../../dev/samples/entries';
import { startMemoryServer } from '../../../../dev/server/memory/start';
import { commissionIn, detailsOf } from '../../model/commissions';
import { checking } from '../../output/archive/__tests__/archives';
import { copyRequest, printed } from '../../output/print/__tests__/printed';
import { closingStatement } from '../../output/print/closing-statement';
import { checkJournal } from '../../output/verify/check-journal';
import { booksFrom } from '../../rules/business/books';
import { commissionChoices } from '../../rules/commission';
import { JANE, JANES_ID, scan, titled } from '../../rules/draft/__tests__/drafts';
import { commissionOfDraft, WORKING_STATE } from '../../rules/draft/commission';
import { openDraft } from '../../rules/draft/open-draft';
import { readDraft } from '../../rules/draft/read';
import { templateFor } from '../../rules/states';
import { barredIn, withOverruled, withoutBarred } from '../../rules/template/barred';
import { withFieldChanged } from '../../rules/template/editing';
import { sharedPartOf } from '../../rules/template/stored';
import { openOffice } from '../../sync/__tests__/office';
import {
  addCommission,
  closeCommission,
  correctCommission,
  removeCommission,
  saveTemplate,
} from '../commissions';
import { keepEarlierCommissions } from '../earlier-commissions';

const { newPhone } = openOffice(startMemoryServer);

const CALIFORNIA = SAMPLE_COMMISSION;
const TEXAS = { ...CALIFORNIA, state: 'TX', commissionNo: '13579-2', commissionExpiry: '2062-03-01' };
const RENEWAL = { ...CALIFORNIA, commissionNo: '7777777', commissionExpiry: '2070-01-01' };
const MOVED = { on: '2027-01-05', reason: 'moved' };

const heldBy = ({ journal }) => journal.settings.getState().held;
const standings = (phone) => heldBy(phone).map(({ state, open }) => `${state} ${open ? 'open' : 'past'}`);
const templateIn = (phone, state) => commissionIn(heldBy(phone), state).template;
const isOn = (template, key) => template.find((field) => field.key === key).enabled;
const switchOn = (key) => (template) => withFieldChanged(template, key, { enabled: true });
const syncAll = async (...phones) => {
  for (const phone of phones) await phone.sync();
};

/** Release 1.0 knows only these two settings. */
const asRelease1 = ({ journal }, commission, edit = (template) => template) =>
  journal.changeSettings(({ profile, template }) => ({
    profile: { ...profile, commission: { ...profile.commission, ...commission } },
    template: edit(template),
  }));

function notarizeIn(phone, state, lastName, feeCents = 1000) {
  const held = commissionIn(heldBy(phone), state);
  return phone.notarize(lastName, {
    commission: detailsOf(held),
    commissionId: held.id,
    amounts: { feeCents },
  });
}

const numbersUnder = async (source, commission, text?) =>
  (await source.summaries({ commission, text }, { order: 'oldest', limit: 50 })).items.map(({ seq }) => seq);

async function twoPhones() {
  const office = await newPhone();
  await office.sync();
  const car = await newPhone(office);
  await car.sync();
  return [office, car];
}

test('the profile is the first commission once, though two phones each add to it offline', async () => {
  const [office, car] = await twoPhones();
  expect(office.journal.settings.getState().commissions).toBeUndefined();
  expect(heldBy(office)).toMatchObject([{ ...CALIFORNIA, open: true, template: templateFor('CA') }]);

  await addCommission(office.journal, TEXAS);
  await saveTemplate(office.journal, 'CA', switchOn('email'));
  await saveTemplate(office.journal, 'TX', switchOn('pages'));
  await addCommission(car.journal, TEXAS);
  await addCommission(car.journal, RENEWAL);
  await saveTemplate(car.journal, 'CA', switchOn('county'));
  await syncAll(office, car, office);

  expect(heldBy(car)).toEqual(heldBy(office));
  expect([standings(car), car.notices(), office.notices()]).toEqual([
    ['CA past', 'TX open', 'CA open'],
    [],
    [],
  ]);
  const on = (state) => ['email', 'pages', 'county'].filter((key) => isOn(templateIn(car, state), key));
  expect([on('CA'), on('TX')]).toEqual([
    ['email', 'county'],
    ['pages', 'county'],
  ]);
  expect(await office.journal.commission()).toEqual(RENEWAL);
});

test('release 1.0 finds an open commission with its template, and what it saves counts', async () => {
  const [office, old] = await twoPhones();
  await saveTemplate(office.journal, 'CA', switchOn('email'));
  await addCommission(office.journal, TEXAS);
  await syncAll(office, old);
  await asRelease1(old, { fullName: 'Dana Okafor' }, switchOn('pages'));
  await syncAll(old, office);
  expect(heldBy(office)).toMatchObject([{ state: 'CA', fullName: 'Dana Okafor' }, TEXAS]);

  await closeCommission(office.journal, heldBy(office)[0].id, MOVED);
  await syncAll(office, old);
  const { profile, template } = old.journal.settings.getState();
  expect([profile.commission, template]).toEqual([TEXAS, sharedPartOf(templateFor('TX'))]);
  expect(['email', 'pages', 'idNumber'].every((key) => isOn(templateIn(office, 'CA'), key))).toBe(true);

  await asRelease1(old, { commissionExpiry: '2066-03-01' });
  await syncAll(old, office);
  expect(standings(office)).toEqual(['CA past', 'TX past', 'TX open']);
});

test('a barred field counts as overruled only once the notary has said so, and only while it stays on', async () => {
  const phone = await newPhone();
  await asRelease1(phone, { state: 'TX' });
  const barred = () => barredIn('TX', templateIn(phone, 'TX')).map(({ key }) => key);
  const save = (edit) => saveTemplate(phone.journal, 'TX', edit);
  expect(barred()).toEqual(['idNumber', 'thumbprint']);

  await save((template) => withoutBarred('TX', withOverruled('TX', template, ['idNumber'])));
  await phone.relaunch();
  expect([barred(), ...['idNumber', 'thumbprint'].map((key) => isOn(templateIn(phone, 'TX'), key))]).toEqual([
    [],
    true,
    false,
  ]);

  await save((template) => withOverruled('TX', withFieldChanged(template, 'idNumber', { enabled: false })));
  await asRelease1(phone, {}, switchOn('idNumber'));
  expect(barred()).toEqual(['idNumber']);
  expect(withoutBarred('PA', templateFor('CA'))).toContainEqual(
    expect.objectContaining({ key: 'idNumber', enabled: true, partial: true }),
  );
});

test('a draft keeps its state and all that it holds, and takes the term of the day of its act', async () => {
  const phone = await newPhone();
  const { journal } = phone;
  const open = await openDraft(journal, randomUUID());
  [scan(JANE, JANES_ID), titled('Affidavit')].forEach(open.change);
  function entryFrom({ state }, today = '2027-01-07') {
    const commission = commissionOfDraft(heldBy(phone), state.getState().draft, today);
    return readDraft(state.getState().draft, { commission, template: commission.template, today }).content;
  }

  await addCommission(journal, TEXAS);
  await addCommission(journal, { ...RENEWAL, startsOn: '2027-02-01' });
  await journal.device.write(WORKING_STATE, 'TX');
  expect(entryFrom(await openDraft(journal, randomUUID())).commission).toEqual(TEXAS);
  expect([entryFrom(open).commission, entryFrom(open, '2027-02-01').commission]).toEqual([
    CALIFORNIA,
    RENEWAL,
  ]);

  open.change((draft) => ({ ...draft, state: 'TX' }));
  expect([entryFrom(open).commission, entryFrom(open).signers[0].idNumber]).toEqual([TEXAS, undefined]);
  open.change((draft) => ({ ...draft, state: 'CA' }));
  await closeCommission(journal, commissionIn(heldBy(phone), 'CA').id, MOVED);
  expect(entryFrom(open)).toMatchObject({
    commission: { state: 'CA' },
    signers: [{ idNumber: 'D123-4567' }],
  });
});

test('a correction keeps a commission’s entries, and another phone’s change to it', async () => {
  const [office, car] = await twoPhones();
  const [{ id }] = heldBy(office);
  await notarizeIn(office, 'CA', 'Adams');
  await correctCommission(office.journal, id, { ...CALIFORNIA, commissionNo: '42' }, CALIFORNIA);
  await syncAll(office, car);
  await correctCommission(car.journal, id, { ...CALIFORNIA, fullName: 'Dana Okafor' }, CALIFORNIA);
  await notarizeIn(car, 'CA', 'Baker');
  await keepEarlierCommissions(car.journal);

  expect(heldBy(car)).toMatchObject([{ id, commissionNo: '42', fullName: 'Dana Okafor' }]);
  expect(await numbersUnder(car.journal, id)).toEqual([1, 2]);
});

test('a commission is not added twice, and a mistaken one can be removed unless it is the only one', async () => {
  const phone = await newPhone();
  await addCommission(phone.journal, RENEWAL);
  await expect(addCommission(phone.journal, RENEWAL)).rejects.toThrow('already have');
  await removeCommission(phone.journal, heldBy(phone)[1].id);
  expect([standings(phone), await phone.journal.commission()]).toEqual([['CA open'], CALIFORNIA]);
  await expect(removeCommission(phone.journal, heldBy(phone)[0].id)).rejects.toThrow('only commission');
});

test('entries from commissions that release 1.0 did not keep are listed, found, printed and totalled under them', async () => {
  const phone = await newPhone();
  for (const [commission, name, feeCents] of [
    [CALIFORNIA, 'Adams', 1500],
    [RENEWAL, 'Baker', 1400],
    [RENEWAL, 'Adams', 1300],
    [TEXAS, 'Adams', 600],
  ]) {
    await asRelease1(phone, commission);
    await phone.notarize(name, { amounts: { feeCents } });
  }
  expect(await phone.journal.commissions()).toHaveLength(3);
  await phone.sync();

  for (const source of [phone.journal, await phone.viewer()]) {
    const choices = Object.keys(commissionChoices(await source.commissions()));
    expect(await Promise.all(choices.map((choice) => numbersUnder(source, choice)))).toEqual([
      [4],
      [1, 2, 3],
      [2, 3],
      [1],
    ]);
    expect(await numbersUnder(source, 'CA', 'adams')).toEqual([1, 3]);
  }
  expect(standings(phone)).toEqual(['CA past', 'CA past', 'TX open']);
  expect(await phone.journal.commissionTotals({})).toMatchObject([
    { feeCents: 1500 },
    { feeCents: 2700, entries: 2 },
    { feeCents: 600 },
  ]);
  const viewer = await phone.viewer();
  expect(await booksFrom(viewer, viewer.items).commissionTotals({})).toEqual(
    await phone.journal.commissionTotals({}),
  );
  expect(await phone.journal.dayTotals({})).toMatchObject([{ feeCents: 4800, entries: 4 }]);

  const [titlePage] = (await printed(phone, { kind: 'journal', filter: { text: 'baker' } })).pages;
  expect(titlePage).toContain('Notary Public, California · Commission no. 7777777');
  expect(titlePage).not.toContain('Texas');
});

test('a printout names the commissions in it and explains what it skips, as does the closing statement', async () => {
  const phone = await newPhone();
  await addCommission(phone.journal, TEXAS);
  for (const state of ['TX', 'CA', 'TX', 'TX', 'CA']) await notarizeIn(phone, state, 'Adams');
  const titlePage = async (filter) => (await printed(phone, { kind: 'journal', filter })).pages[0];

  expect(await titlePage({})).toMatch(/Notary Public, Texas.*Notary Public, California/);
  expect(await titlePage({})).not.toContain('Skipped');
  expect(await titlePage({ commission: 'CA' })).toContain(
    '(No. 1 and 3 to 4) are under the notary’s other commissions.',
  );
  expect(await titlePage({ commission: 'CA', text: 'adams' })).toContain('or are outside this selection');

  await closeCommission(phone.journal, heldBy(phone)[0].id, MOVED);
  const { parts } = await closingStatement(
    phone.journal,
    heldBy(phone)[0],
    'https://sealbook.example/verify',
  );
  expect(parts[0]).toMatch(
    /2 entries.*No\. 2 of.*No\. 5 of.*other commissions.*Not synced yet.*county clerk by Feb 4, 2027/s,
  );
});

test('only a notary in office certifies as one, with a seal', async () => {
  const phone = await newPhone();
  const entry = await phone.notarize('Adams');
  const certification = async () =>
    (await printed(phone, copyRequest(entry, [1]))).text.split('Certification')[1];
  expect(await certification()).toMatch(
    /\. Notary Public, California.*Signature of notary public.*Official seal/,
  );

  const [{ id }] = heldBy(phone);
  await correctCommission(phone.journal, id, { ...CALIFORNIA, commissionExpiry: '2020-01-01' }, CALIFORNIA);
  expect(await certification()).toMatch(/Former Notary Public, California.*Ended Jan 1, 2020/);
  expect(await certification()).not.toMatch(/of notary public|seal/);

  const moved = await newPhone();
  const before = await moved.notarize('Adams');
  await asRelease1(moved, TEXAS);
  await keepEarlierCommissions(moved.journal);
  const { text } = await printed(moved, copyRequest(before, [1]));
  expect(text).toContain('Recorded as Notary Public, California');
  expect(text).not.toContain('Official seal');
});

test('closing before a renewal has begun closes the running term too', async () => {
  const phone = await newPhone();
  await addCommission(phone.journal, { ...RENEWAL, startsOn: '2027-02-01' });
  await closeCommission(phone.journal, commissionIn(heldBy(phone), 'CA').id, MOVED);
  expect(commissionIn(heldBy(phone), 'CA', '2027-01-20').closed).toEqual(MOVED);
  expect(commissionIn(heldBy(phone), 'CA', '2027-01-04')).toMatchObject(CALIFORNIA);
});

test('a closing statement leaves out the term of a notary who has since come back', async () => {
  const phone = await newPhone();
  await notarizeIn(phone, 'CA', 'Adams');
  await closeCommission(phone.journal, heldBy(phone)[0].id, MOVED);
  await addCommission(phone.journal, RENEWAL);
  await notarizeIn(phone, 'CA', 'Baker');
  const { parts } = await closingStatement(phone.journal, heldBy(phone)[0], '');
  expect(parts[0]).toContain('1 entry');
  expect(parts[0]).not.toMatch(/7777777|No\. 2 of/);
});

test('whoever verifies the journal is told of each state in it', async () => {
  const phone = await newPhone();
  await addCommission(phone.journal, TEXAS);
  for (const state of ['CA', 'TX']) await notarizeIn(phone, state, 'Adams');
  await phone.sync();
  const { findings } = await checkJournal(phone.journal, checking);
  expect([...findings.notaries.values()]).toEqual([CALIFORNIA, TEXAS]);
});
