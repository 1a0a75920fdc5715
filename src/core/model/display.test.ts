import fc from 'fast-check';

import {
  formatDate,
  formatMiles,
  formatMoney,
  formatNumber,
  formatMoment,
  formatName,
  formatPhone,
  formatTime,
} from './display';

test('numbers and dates read as American English has them', () => {
  const agrees = fc.property(fc.integer(), fc.nat(60_000), (number, days) => {
    const day = new Date(Date.UTC(1900, 0, 1 + days));
    expect([formatNumber, formatMoney, formatMiles].map((format) => format(number))).toEqual([
      number.toLocaleString('en-US'),
      (number / 100).toLocaleString('en-US', { style: 'currency', currency: 'USD' }),
      (number / 10).toLocaleString('en-US', { minimumFractionDigits: 1 }),
    ]);
    expect(formatDate(day.toISOString().slice(0, 10))).toBe(
      day.toLocaleDateString('en-US', { dateStyle: 'medium', timeZone: 'UTC' }),
    );
  });
  fc.assert(agrees, { seed: 1 });
});

test.each([
  'Anne McDonald',
  'Sean O’Brien-McKay',
  'José de la Cruz',
  'de la Cruz',
  'María de los Ángeles del Río',
  'Henry Ford III',
  'Martin King, Jr.',
  'Ana Macias',
  'An Van Le',
  'Minh Da Jr',
  'Piet van der Berg',
  'Del Y Smith',
  'TJ St. John',
  'J.R. Ng',
  'Leilani Ka’ana',
  '欧阳',
])('a card’s capitals are listed as %s', (name) => {
  expect(formatName(name.toUpperCase().replace('’', "'"))).toBe(name);
});

test.each(['DeShawn De La Cruz', 'bell hooks', "Pat O'NEIL"])('the typed name %s is left alone', (name) => {
  expect(formatName(name)).toBe(name);
});

test.each([
  ['9165550100', '(916) 555-0100'],
  ['+1 916.555.0100', '(916) 555-0100'],
  ['1-(916)-555-0100 x12', '(916) 555-0100 x12'],
  ['916 555 0100 (daughter)', '(916) 555-0100 (daughter)'],
  ['+52 55 5555 0100', '+52 55 5555 0100'],
  ['55 5555 0100', '55 5555 0100'],
  ['91655501001', '91655501001'],
  ['555-0100', '555-0100'],
])('the phone number %s is shown as %s', (typed, shown) => expect(formatPhone(typed)).toBe(shown));

test.each([
  [-480, 'America/Los_Angeles', '12:05 PM PST'],
  [-420, 'America/Los_Angeles', '1:05 PM PDT'],
  [-420, 'America/Phoenix', '1:05 PM MST'],
  [-300, 'America/Indiana/Knox', '3:05 PM CDT'],
  [-300, 'America/Indiana/Vevay', '3:05 PM EST'],
  [-480, undefined, '12:05 PM (UTC-08:00)'],
  [-300, 'America/Los_Angeles', '3:05 PM (UTC-05:00)'],
  [60, 'Europe/Paris', '9:05 PM (UTC+01:00)'],
])('at the offset %s in %s it is %s', (offset, zone, time) => {
  expect(formatMoment('2027-01-07T20:05:00.000Z', offset, zone)).toBe(`Jan 7, 2027, ${time}`);
});

test('the hour after midnight is twelve', () => {
  expect(formatTime('2027-01-07T08:00:00.000Z', -480)).toBe('12:00 AM');
});
