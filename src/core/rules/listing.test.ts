import { formatDay, formatNames, placeInGroup } from './listing';

test.each([
  [['JORDAN LEE SPECIMEN', 'Avery Specimen'], 'Jordan and Avery Specimen'],
  [['JOSE DE LA CRUZ', 'ANA MARIA DE LA CRUZ'], 'Jose and Ana de la Cruz'],
  [['John Adams', 'John Quincy Adams'], 'John Adams and John Quincy Adams'],
  [['Al Gray Jr.', 'Bo White Jr.'], 'Al Gray Jr. and Bo White Jr.'],
  [['Cher', 'Sonny Cher'], 'Cher and Sonny Cher'],
  [['ANN LEE', 'Bo Lee', 'Cy Lee'], 'Ann Lee, Bo Lee, Cy Lee'],
])('%j are listed as %s', (names, listed) => expect(formatNames(names)).toBe(listed));

test('a day is named as briefly as is clear', () => {
  const days = ['2027-01-02', '2027-01-01', '2026-12-31', '2027-01-05', '2026-12-29'];
  expect(days.map((day) => formatDay(day, '2027-01-01'))).toEqual([
    'Tomorrow',
    'Today',
    'Yesterday',
    'Tuesday, Jan 5',
    'Dec 29, 2026',
  ]);
});

test('a group that the next page may continue has no count', () => {
  const items = ['a1', 'a2', 'b1', 'a3'];
  const sizes = (more) =>
    items
      .map((_, at) => placeInGroup(items, at, ([day]) => day, more))
      .map(({ first, size }) => first && size);
  expect(sizes(false)).toEqual([2, false, 1, 1]);
  expect(sizes(true)).toEqual([2, false, 1, undefined]);
});
