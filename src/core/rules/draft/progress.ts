import { parseNotarialFee } from './fees';
import { fieldOf } from './fields';
import { countActs, nameOf, nextToSign, peopleIn } from './parts';
import { formatCount, formatMoney } from '../../model/display';
import type { Draft } from '../../model/draft';
import type { Template } from '../../model/template';

/** The next step or, once everyone has signed, what is about to be locked: the fee may be far off the screen. */
export function progressInWords(draft: Draft, template: Template): string {
  if (peopleIn(draft, 'signer').length === 0) return 'Start by adding a signer';
  if (draft.documents.length === 0) return 'Next, add a document';

  const next = nextToSign(draft);
  if (next) return nameOf(next) ? `Next to sign: ${nameOf(next)}` : `Next, enter the ${next.role}’s name`;

  const signed = `${formatCount(countActs(draft), 'act')} signed`;
  if (!fieldOf(template, 'fees')) return signed;
  const { value: fee } = parseNotarialFee(draft);
  return `${signed} · ${fee === undefined ? 'No fee entered' : `${formatMoney(fee)} fee`}`;
}
