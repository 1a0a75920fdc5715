import { commissionLine } from './commission';
import { definitions, html, type Html } from './html';
import type { Contents } from './title-page';
import { formatDate } from '../../model/display';
import type { Commission } from '../../model/entry';
import { formatOfficeAddress, officeHistory, type Office } from '../../model/office';

const ABBREVIATIONS = {
  'No.': 'Number. Line 41.2 is the second act of entry 41.',
  ID: 'Identification document. Two capital letters, as its issuer or in an address, are a state’s postal code.',
  'DMV, VIN': 'Department of Motor Vehicles; vehicle identification number.',
  'GPS, m, mi': 'The device’s latitude and longitude; meters; miles.',
  'CST, CDT, UTC': 'A time zone, such as Central Standard or Daylight Time; Coordinated Universal Time.',
  Recorded: 'When the entry was locked. The line’s own date and time are those of the act.',
  'Late entry': 'Written on paper or from notes first, and entered here afterward.',
  'Corrected, VOID': 'A dated correction follows the entry. A void entry stays in the journal.',
  'Number pending':
    'The entry had not synced, so its number could still change. “Formerly” gives an earlier number.',
  Hash: 'The SHA-256 digest of the entry, which changes if anything in it does.',
};

interface KeyPage {
  notary: Commission;
  contents: Contents;
  office?: Office;
}

/** Follows the title page in the states that want a key and dated changes in the journal itself. */
export function keyPage({ notary, contents: { commissionDays }, office }: KeyPage): Html {
  const dated = [
    ...Object.entries(commissionDays).map(([line, day]) => [day, `First entry here as ${line}`] as const),
    ...officeHistory(office).map(
      (address) => [address.id, `Office: ${formatOfficeAddress(address)}`] as const,
    ),
  ].sort();
  const today = commissionLine(notary);
  return html`<div class="key">
    <h2>The notary’s details, and their changes</h2>
    ${definitions([
      ...dated.map(([day, detail]): [string, string] => [formatDate(day), detail]),
      ['Since these entries', !Object.hasOwn(commissionDays, today) && today],
    ])}
    <h2>Key to abbreviations</h2>
    ${definitions([...Object.entries(ABBREVIATIONS), ['The notary’s own', office?.abbreviations]])}
  </div>`;
}
