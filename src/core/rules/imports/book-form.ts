import type { PaperBook } from '../../model/earlier';
import { toTypedDate } from '../typing/date';
import { parseDateRange } from '../typing/date-range';
import { parseLine } from '../typing/text';

export type BookForm = Record<'name' | 'from' | 'to' | 'keptAt', string>;

export const bookFormOf = ({ name = '', from, to, keptAt = '' }: Partial<PaperBook> = {}): BookForm => ({
  name,
  from: from ? toTypedDate(from) : '',
  to: to ? toTypedDate(to) : '',
  keptAt,
});

export function readBook(
  id: string,
  form: BookForm,
  today: string,
): { book?: PaperBook; errors: Partial<BookForm> } {
  const [name, keptAt] = [parseLine(form.name), parseLine(form.keptAt)];
  const { range, errors } = parseDateRange(form, today);
  if (name.value && keptAt.value && range?.from) {
    return {
      book: { id, name: name.value, from: range.from, to: range.to, keptAt: keptAt.value },
      errors: {},
    };
  }
  return {
    errors: {
      name: name.value ? undefined : (name.error ?? 'Name the book.'),
      from: form.from.trim() ? errors?.from : 'Give the date of its first entry.',
      to: errors?.to,
      keptAt: keptAt.value ? undefined : (keptAt.error ?? 'Say where it is kept.'),
    },
  };
}
