import { answeredOn, type CopyRequest } from './request';
import { formatDate, formatMoney } from '../../model/display';
import { nearDay } from '../listing';
import { dueDate, dutiesOf } from '../states';
import { howSoon } from '../states/duties-in-words';

const SOON = { count: 5, unit: 'day' } as const;

/** Whether the state's deadline starts only once the notary is paid. */
export const runsFromPayment = ({ kind, state }: Pick<CopyRequest, 'kind' | 'state'>): boolean =>
  kind === 'request' && !!dutiesOf(state).copies?.fromPayment;

/** A subpoena sets its own date, whatever the state allows for a request. */
export function dueOn(asked: CopyRequest): string | undefined {
  if (asked.kind === 'subpoena') return asked.dueOn;
  const within = dutiesOf(asked.state).copies?.within;
  const start = runsFromPayment(asked) ? asked.paidOn : asked.receivedOn;
  return within && start && dueDate(within, start);
}

/** The rule behind `dueOn`. */
export function deadlineInWords(asked: CopyRequest): string {
  if (asked.kind === 'subpoena') return 'The date on the subpoena';
  const within = dutiesOf(asked.state).copies?.within;
  if (!within) return 'Sealbook knows no deadline in this state. There may still be one.';
  return `Answer${howSoon(within)} of ${runsFromPayment(asked) ? 'being paid' : 'the request'}`;
}

/** The state's rate, or what it comes to for a copy of so many pages. */
export function feeInWords(state: string, pages?: number): string | undefined {
  const fee = dutiesOf(state).copies?.fee;
  if (!fee) return undefined;
  if (!pages) return `${formatMoney(fee.cents)} a ${fee.per}`;
  return formatMoney(fee.cents * (fee.per === 'page' ? pages : 1));
}

export function standingOf(asked: CopyRequest, today: string) {
  const due = dueOn(asked);
  if (answeredOn(asked)) return { stage: 'answered', label: 'Answered' } as const;
  if (!due) return { stage: 'open', label: runsFromPayment(asked) ? 'Not paid yet' : 'Open' } as const;
  if (due < today) return { stage: 'overdue', label: 'Overdue' } as const;
  const label = `Due ${nearDay(due, today)?.toLowerCase() ?? formatDate(due)}`;
  return { stage: due <= dueDate(SOON, today) ? 'soon' : 'open', label } as const;
}
