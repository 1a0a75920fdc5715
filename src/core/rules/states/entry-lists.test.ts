import { actsAllowed, STATES, templateFor } from '.';
import { rulesBrokenBy } from './field-rules';
import { REMOTE_ELEMENTS } from './remote';
import { FIELDS } from '../../model/fields/table';
import { ACT_TYPES, ROLES } from '../../model/vocabulary';

// Every entry has a date, time, act, title, name, signature and way of identifying. These are the other
// elements of each state's list, as the field or role that holds each. A "?" may be left blank.
const CORE = 'address fees';
const BOTH_DATES = 'idType idIssued idExpires';
const LISTS = {
  AZ: `${CORE} idType idExpires thumbprint?`,
  CA: 'fees idType idIssuer idNumber idExpires witness thumbprint?',
  CO: `${CORE} idType interpreter credential?`,
  DC: `${CORE} ${BOTH_DATES}`,
  HI: `${CORE} documentDate transaction document_witness idNumber idExpires`,
  IL: 'fees place witness proxy mode? signerLocation',
  KS: `${CORE} ${BOTH_DATES}`,
  MA: `${CORE} document_witness idType idIssuer idNumber idExpires protectedAddress?`,
  MD: `${CORE} ${BOTH_DATES} idNumber mode?`,
  MO: `${CORE} idType idIssuer idNumber idExpires witness requester place`,
  MS: `${CORE} ${BOTH_DATES} place`,
  MT: `${CORE} documentDate idType idExpires`,
  NJ: `${CORE} ${BOTH_DATES} witness actFee?`,
  NM: `${CORE} ${BOTH_DATES}`,
  NV: 'fees idType oathGiven',
  NY: 'address idType witness',
  OR: `${CORE} idType idExpires`,
  PA: `${CORE} ${BOTH_DATES}`,
  TX: 'address documentDate witness subscribing_witness grantee originalGrantee county',
  UT: `${CORE} ${BOTH_DATES} idIssuer idNumber witness sworn`,
  WA: 'address',
};

function lackedBy(template, list) {
  return list.split(' ').filter((element) => {
    const key = element.replace('?', '');
    if (key in ROLES) return false;
    const always = FIELDS[key] && { enabled: true, required: FIELDS[key].asked === 'required' };
    const { enabled, required } = template.find((field) => field.key === key) ?? always ?? {};
    return !enabled || !(required || element !== key);
  });
}

test('there are 21 lists, and a template that lacks an element is caught', () => {
  expect(Object.keys(LISTS)).toHaveLength(21);
  expect(lackedBy(templateFor('NY'), `${LISTS.TX} shoeSize?`).join(' ')).toBe(
    'documentDate grantee originalGrantee county shoeSize?',
  );
});

test.each(Object.entries(LISTS))('the preset of %s holds every element of its list', (code, list) => {
  expect(lackedBy(templateFor(code), list)).toEqual([]);
});

const askedIn = (code, situation) =>
  templateFor(code)
    .filter(({ key, enabled }) => enabled && (FIELDS[key].when?.(situation) ?? true))
    .map(({ key }) => key);
const statesAsking = (key, situation) =>
  Object.keys(STATES).filter((code) => askedIn(code, situation).includes(key));

test.each([
  ['grantee', {}, []],
  ['county', { conveys: 'goods' }, []],
  ['grantee', { conveys: 'goods' }, ['TX']],
  ['originalGrantee', { conveys: 'land' }, ['TX']],
  ['county', { conveys: 'land' }, ['TX']],
  ['transaction', {}, ['HI']],
  ['oathGiven', {}, ['NV']],
  ['protectedAddress', { role: 'signer' }, ['MA']],
  ['sworn', { role: 'signer' }, []],
  ['credential', { role: 'signer' }, []],
])('%s is asked, given %j, in %j alone', (key, situation, states) => {
  expect(statesAsking(key, situation)).toEqual(states);
});

test('a field that the state wants only where there is one may be optional, but not off', () => {
  const mark = templateFor('MA').find(({ key }) => key === 'protectedAddress');
  expect([mark.required, rulesBrokenBy('MA', mark)]).toEqual([false, []]);
  expect(rulesBrokenBy('MA', { ...mark, enabled: false })).toHaveLength(1);
});

test.each(Object.keys(REMOTE_ELEMENTS))(
  '%s, which some state wants, is required of remote acts alone',
  (key) => {
    const applies = (mode) => FIELDS[key].when({ mode, role: 'signer', idMethod: 'id' });
    expect([FIELDS[key].asked, applies('remote'), applies('in_person')]).toEqual(['required', true, false]);
  },
);

test('a state offers its own acts, or all where its list is not known in full', () => {
  expect(actsAllowed('NY').join(' ')).toBe(
    'acknowledgment jurat oath affirmation proof protest deposition other',
  );
  expect(actsAllowed('FL')).toContain('marriage');
  for (const code of ['NJ', 'IA']) expect(actsAllowed(code)).toEqual(Object.keys(ACT_TYPES));
});
