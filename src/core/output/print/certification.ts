import { commissionDetails } from './commission';
import { html, type Html } from './html';
import { formatCount } from '../../model/display';
import type { Commission } from '../../model/entry';

/** In points, with the longest name and commission number. */
export const CERTIFICATION_HEIGHT = 230;

/** `notary` is the commission held today, under which the copy is certified. */
export function certification(notary: Commission, seq: number, lineCount: number): Html {
  return html`<div class="certification">
    <div>
      <h2>Certification</h2>
      <p>
        I, <bdi>${notary.fullName}</bdi>, certify that this is a true and correct copy of
        ${formatCount(lineCount, 'line')} of entry ${seq} in my journal of notarial acts. Private details that
        are not shown, and anything about other people, have been left out.
      </p>
      <p class="quiet">${commissionDetails(notary)}</p>
      <div class="blanks">
        <p>Signature of notary public</p>
        <p>Date</p>
        <p>County</p>
      </div>
    </div>
    <p class="seal">Official seal</p>
  </div>`;
}
