const HEADER = /^(from|to|cc|sent|date|subject|re|fwd?): /i;
const GREETING = /^(hi|hello|hey|dear|good (morning|afternoon|evening))\b.*[,!.]$/i;
const LEAD_IN = /:$/;
const REMARK = /\b(please|attached|here|thanks?|is|are|we|me|you)\b/i;
const SIGN_OFF =
  /^((many )?thanks( again| so much)?|thank you( so much)?|((best|kind|warm) )?regards|best|sincerely|sent from my \w+)[,!.]?$/i;

/** Whether a line with no bullet or number is the email's own talk. In doubt, it is taken for a title. */
export const isTalk = (line: string): boolean =>
  [HEADER, GREETING, LEAD_IN, SIGN_OFF].some((kind) => kind.test(line)) ||
  (/[.!?]$/.test(line) && REMARK.test(line));

/** What follows it is the sender's signature. */
export const isSignOff = (line: string): boolean => SIGN_OFF.test(line);
