import { usualActType } from './usual-act';
import { parseDate } from '../typing/date';

const GREETING = /^(hi|hello|hey|dear|good (morning|afternoon|evening))\b.*[,!.]$/i;
const LEAD_IN = /:$/;
const REMARK = /(^| )(please|attached|here|thanks?|is|are|we|me|you)\b(?!["”-])/i;
const SIGN_OFF =
  /^((many )?thanks( again| so much)?|thank you( so much)?|((best|kind|warm) )?regards|best|sincerely|sent from my \w+)[,!.]?$/i;

/** Whether a line with no bullet or number is the email's own talk. In doubt, it is taken for a title. */
export const isTalk = (line: string): boolean =>
  [GREETING, LEAD_IN, SIGN_OFF].some((kind) => kind.test(line)) ||
  (/[.!?]$/.test(line) && REMARK.test(line.replace(/\bas is\b/i, '')));

/** What follows it is the sender's signature. */
export const isSignOff = (line: string): boolean => SIGN_OFF.test(line);

const LABELLED = /^([^:]{1,30}): ?\S/;
const NEVER_A_TITLE = /\b(fees?|total|pay|rate|date|time|no\.?|number|subject|re|fwd?)$/i;
const PART_OF_A_TITLE = /\b(exhibit|schedule|addendum|amendment|attachment|rider|form|part)\b/i;

const DETAILS = [
  /^(order|loan|file|escrow|ref(erence)?|invoice|confirmation|tracking)( (no\.?|number|id))?[ #]+\S*\d/i,
  /^(signing|order|appointment) (confirmation|details)$/i,
  /^\d\d?\/\d\d?(\/\d\d)?$/,
  /\$ ?\d/,
  /\d{3}\W{1,2}\d{3}\W\d{4}/,
  /\S@\S|https?:|www\./i,
  /\d:\d\d|\d ?[ap]\.?m\b/i,
  /^\d+ .*\b(st|street|ave|avenue|rd|road|dr|drive|ln|lane|blvd|boulevard|ct|court|way|pkwy|hwy|suite)\b/i,
  /, [A-Z]{2},? \d{5}/,
];

/** Whether a line is a detail of the order, such as its fee, time, address or "Borrower: Ana Ruiz". */
export function isOrderDetail(line: string): boolean {
  const label = LABELLED.exec(line)?.[1];
  if (label) return NEVER_A_TITLE.test(label) || !(usualActType(label) || PART_OF_A_TITLE.test(label));
  return !!parseDate(line).value || (DETAILS.some((detail) => detail.test(line)) && !usualActType(line));
}
