import { dutiesOf, TITLE_PAGE_ELEMENTS, type Deadline, type Duties, type Recipient } from './duties';
import type { StateRules } from './rules';
import { rulesOf } from './table';
import { listInWords, sentences } from './wording';
import { formatCount, formatMoney } from '../../model/display';

/** With the space before it. */
export function howSoon(deadline?: Deadline): string {
  if (!deadline) return '';
  return typeof deadline === 'string'
    ? ` ${deadline}`
    : ` within ${formatCount(deadline.count, deadline.unit)}`;
}

const delivery = (recipient?: Recipient) =>
  recipient && `Deliver the journal to ${recipient.to}${howSoon(recipient.within)}.`;

export const keepingPeriod = ({ keepYears, keepsFromLeaving }: Partial<StateRules> = {}) =>
  keepYears &&
  `at least ${formatCount(keepYears, 'year')}${keepsFromLeaving ? ' after you leave office' : ''}`;

const onCopies = ({ who, within, fromPayment, fee, note }: Duties['copies'] = {}) =>
  sentences(
    who,
    within && `Answer${howSoon(within)}${fromPayment ? ' of being paid' : ''}.`,
    fee && `You may charge ${formatMoney(fee.cents)} a ${fee.per}.`,
    note,
  );

function onLeaving({ deliver, tellWhere, note }: Duties['leaving'] = {}, rules?: StateRules) {
  const period = keepingPeriod(rules);
  const keeping = period ? `Keep the journal for ${period}.` : tellWhere && 'Keep the journal.';
  return sentences(
    delivery(deliver) ?? keeping,
    tellWhere && `Tell ${tellWhere.to}${howSoon(tellWhere.within)} where it is.`,
    note,
  );
}

const onLoss = ({ tell, police, onlyFor, note }: Duties['loss'] = {}) =>
  sentences(
    tell && `Tell ${tell.to}${police === 'always' ? ' and the police' : ''}${howSoon(tell.within)}.`,
    police === 'if stolen' && 'If it was stolen, tell the police too.',
    onlyFor && `This rule is for a journal of ${onlyFor}.`,
    note,
  );

/** Each duty in a few sentences, or empty where none was found. */
export function dutiesInWords(code: string) {
  const { copies, leaving, death, loss, titlePage } = dutiesOf(code);
  return {
    titlePage: titlePage ? `The journal must show ${listInWords(Object.values(TITLE_PAGE_ELEMENTS))}.` : '',
    copies: onCopies(copies),
    loss: onLoss(loss),
    leaving: onLeaving(leaving, rulesOf(code)),
    death: sentences(delivery(death?.deliver), death?.note),
  };
}
