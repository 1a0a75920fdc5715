import type { PaperBook } from '@/core/model/earlier';
import { formatDateRange } from '@/core/rules/typing/date-range';
import { ListRow } from '@/design';

export const BookRow = ({ book, onPress }: { book: PaperBook; onPress?(): void }) => (
  <ListRow
    strong
    testID="paper-book"
    icon="book-outline"
    label={book.name}
    detail={`${formatDateRange(book)}\nKept at: ${book.keptAt}`}
    onPress={onPress}
  />
);
