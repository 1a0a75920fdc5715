import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';

import type { Deadline } from './duties';
import { toIsoDate } from '../typing/date';

const ADD = { day: addDays, 'business day': addBusinessDays, month: addMonths };

/** The last day of a deadline that starts on a date. A holiday counts as a business day, so it errs early. */
export const dueDate = (deadline: Deadline, from: string): string =>
  typeof deadline === 'string' ? from : toIsoDate(ADD[deadline.unit](parseISO(from), deadline.count));
