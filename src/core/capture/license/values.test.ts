import { card, IIN, read, WHOLE } from './__tests__/cards';
import { STATES } from '../../rules/states';

const NO_NAME = { DCS: undefined, DAC: undefined, DAD: undefined };

test.each([
  [{ DAA: 'QUILL,NORA,JUNE' }, 'NORA|JUNE|QUILL|'],
  [{ DAA: 'QUILL,NORA, ,' }, 'NORA||QUILL|'],
  [{ DAA: 'QUILL,MARY ANN,JUNE ROSE,JR' }, 'MARY ANN|JUNE ROSE|QUILL|JR'],
  [{ DAA: 'QUILL,OWEN,,3RD' }, 'OWEN||QUILL|3RD'],
  [{ DAA: 'VAN DER QUILL, NORA JUNE ROSE' }, 'NORA|JUNE ROSE|VAN DER QUILL|'],
  [{ DAA: 'QUILL JR, OWEN T' }, 'OWEN|T|QUILL|JR'],
  [{ DAA: 'QUILL@NORA@JUNE' }, 'NORA|JUNE|QUILL|'],
  [{ DAA: 'NORA QUILL' }, 'NORA||QUILL|'],
  [{ DAA: 'OWEN T LEE QUILL III' }, 'OWEN|T LEE|QUILL|III'],
  [{ DAA: 'NORA,JUNE,QUILL', iin: IIN.CO }, 'NORA|JUNE|QUILL|'],
  [{ DAA: 'OWEN,,QUILL,SR', iin: IIN.CO }, 'OWEN||QUILL|SR'],
  [{ DAA: 'OWEN T VAN QUILL', DAB: 'VAN QUILL', DAC: 'OWEN', DAD: 'T', DAE: 'II' }, 'OWEN|T|VAN QUILL|II'],
  [{ DCS: 'QUILL', DCT: 'NORA JUNE ROSE' }, 'NORA|JUNE ROSE|QUILL|'],
  [{ DCS: 'QUILL', DCT: 'MARY ANN,JUNE,ROSE' }, 'MARY ANN|JUNE ROSE|QUILL|'],
  [{ DCS: 'QUILL', DCT: 'OWEN T JR' }, 'OWEN|T|QUILL|JR'],
  [{ DCS: 'QUILL,', DCT: 'NORA,', iin: IIN.ON }, 'NORA||QUILL|'],
  [{ DCS: 'QUILL', DAC: 'NORA', DAD: 'JUNE,ROSE' }, 'NORA|JUNE ROSE|QUILL|'],
  [{ DCS: 'QUILL', DAC: 'MARY ANN', DAD: 'NONE' }, 'MARY ANN||QUILL|'],
  [{ DCS: 'QUILL', DAC: 'NORA J', DAD: '' }, 'NORA|J|QUILL|'],
  [{ DCS: 'QUILL', DAC: 'NORA JUNE', DAD: '', iin: IIN.WY }, 'NORA|JUNE|QUILL|'],
  [{ DCS: 'QUILL', DAC: 'unavl', DAD: 'None', DCU: 'NONE' }, '||QUILL|'],
  [{ DCS: 'O’QUILL-MUÑOZ', DAC: 'Zoë', DAD: 'V', DCU: 'IV' }, 'Zoë|V|O’QUILL-MUÑOZ|IV'],
])('the name in %j is %s', ({ iin, ...elements }, expected) => {
  const { firstName, middleName, lastName, suffix } = read(card({ ...NO_NAME, ...elements }, { iin }));
  expect([firstName, middleName, lastName, suffix].join('|')).toBe(expected);
});

test.each([
  [{ DBA: '20281120', DBB: '19751120', DBD: '20201201' }, {}],
  [
    { DBA: '20121012', DBD: '10122012' },
    { idExpires: '2012-10-12', idIssued: '2012-10-12' },
  ],
  [{ DBD: '00000000' }, { idIssued: undefined }],
  [{ DAK: '937010000  ' }, { postal: '93701' }],
  [{ DAK: '93701000000' }, { postal: '93701' }],
  [{ DAK: '93701-' }, { postal: '93701' }],
  [{ DAK: '93701 4410 ' }, {}],
  [{ DAK: '93701441000' }, {}],
  [{ DAK: '000000000' }, { postal: undefined }],
  [
    { DAK: 'K1A0B1', DAJ: 'ON' },
    { postal: 'K1A 0B1', region: 'ON' },
  ],
  [{ DAG: '18 LARCH CT,' }, {}],
  [{ DAG: '', DAL: '18 LARCH CT' }, {}],
  [{ DAH: 'APT 2' }, { unit: 'APT 2' }],
  [{ DAH: 'UNAVL' }, {}],
  [{ DAH: 'FRESNO, CA  93701' }, {}],
  [{ DAQ: undefined, DBJ: 'N55-012-38' }, {}],
  [{ DBJ: '99887766' }, {}],
])('%j changes %j', (elements, changes) => {
  const payload = card(elements);
  expect(read(payload)).toEqual({ ...WHOLE, ...changes });
  expect(read(payload.replace(/[\r\n]/g, ''))).toEqual({ ...WHOLE, ...changes });
});

test.each(['99999999', '99/99/9999', '00000000', '12319999', '99991231', 'NONE', '', undefined])(
  'an expiry of %j is a card that never expires',
  (DBA) => expect(read(card({ DBA }))).toEqual({ ...WHOLE, idExpires: undefined, neverExpires: true }),
);

describe('the issuer', () => {
  const issuerOf = (iin) => read(card({}, { iin })).idIssuer;

  test('comes from its number, whatever the address says', () => {
    const issuers = {
      636000: 'VA',
      636043: 'DC',
      636062: 'VI',
      604428: 'QC',
      604431: 'PR',
      604434: 'NT',
      990876: 'AB',
    };
    expect(Object.keys(issuers).map(issuerOf)).toEqual(Object.values(issuers));
  });

  test('is known for every state', () => {
    const issuers = Array.from({ length: 63 }, (_, index) => issuerOf(636000 + index));
    expect(new Set(issuers).size).toBe(63);
    expect(issuers).toEqual(expect.arrayContaining(Object.keys(STATES)));
  });

  test('is left empty for an unknown number', () => {
    expect(read(card({}, { iin: 636098 }))).toEqual({ ...WHOLE, idIssuer: undefined });
  });
});
