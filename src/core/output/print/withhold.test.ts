import { withholding } from './withhold';

test.each([
  [{ firstName: 'RENEE', lastName: 'NUNEZ' }, 'Renée Núñez came late.', '[withheld] came late.'],
  [{ firstName: 'SOREN', lastName: 'WEISS' }, 'Søren Weiß came late.', '[withheld] came late.'],
  [{ firstName: 'Łukasz', lastName: 'Đặng' }, 'Ask Lukasz Dang.', 'Ask [withheld].'],
  [{ lastName: 'Kaʻai' }, 'Mr. Kaai left.', 'Mr. [withheld] left.'],
  [{ firstName: '小明', lastName: '欧阳' }, '欧阳小明在场', '[withheld]在场'],
  [{ firstName: '伟', lastName: '王' }, '王先生在场', '[withheld]先生在场'],
  [{ firstName: 'Jo', middleName: 'A', lastName: 'Lee' }, 'Lee signed a deed.', '[withheld] signed a deed.'],
])('%j is withheld however the name is spelled', (person, typed, copied) => {
  expect(withholding([person], [])(typed)).toBe(copied);
});
