import { closing, drafted, JANE, JANES_ID, scan, templateWith, titled } from './__tests__/drafts';
import { addPerson, newPerson } from './person-edits';
import { progressInWords } from './progress';
import { entrySlot } from './slots';
import { DEFAULT_TEMPLATE } from '../../model/template';

test.each([
  ['Start by adding a signer', drafted(titled('Will'))],
  ['Next, add a document', drafted(scan(JANE, JANES_ID))],
  ['Next, enter the signer’s name', drafted(addPerson(newPerson(JANE, 'signer')), titled('Will'))],
  ['Next to sign: JANE MARIE SPECIMEN', drafted(scan(JANE, JANES_ID), titled('Will'))],
  ['4 acts signed · No fee entered', closing()],
  ['4 acts signed · $0.00 fee', closing(entrySlot('fee').write('0'))],
])('%s', (words, draft) => {
  expect(progressInWords(draft, DEFAULT_TEMPLATE)).toBe(words);
});

test('a notary who records no fees is not reminded of one', () => {
  expect(progressInWords(closing(), templateWith({ fees: { enabled: false } }))).toBe('4 acts signed');
});
