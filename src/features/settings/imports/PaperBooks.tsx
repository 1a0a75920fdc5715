import { useState } from 'react';

import { DateField } from '@/components/fields/DateField';
import { useDiscardQuestion } from '@/components/fields/useDiscardQuestion';
import { useSubmission } from '@/components/fields/useSubmission';
import { PAPER_BOOK, type PaperBook } from '@/core/model/earlier';
import { isSame } from '@/core/model/items/values';
import { bookFormOf, readBook, type BookForm } from '@/core/rules/imports/book-form';
import {
  ActionRow,
  Banner,
  Button,
  ButtonRow,
  ListGroup,
  Section,
  Sheet,
  Text,
  TextField,
  useConfirm,
} from '@/design';
import { BookRow } from '@/features/journal/imports/BookRow';
import { useWhileHere } from '@/navigation/useWhileHere';
import { useItems } from '@/providers/items';
import { useJournal } from '@/providers/journal';
import { useServices } from '@/providers/services';
import { useToday } from '@/providers/useNow';

export function PaperBooks() {
  const books = useItems(PAPER_BOOK).data?.items ?? [];
  const [editing, setEditing] = useState<{ opened?: PaperBook }>();
  return (
    <Section title="Paper books">
      <ListGroup>
        {books.map((book) => (
          <BookRow key={book.id} book={book} onPress={() => setEditing({ opened: book })} />
        ))}
        <ActionRow>
          <Button variant="text" icon="add" label="Add a paper book" onPress={() => setEditing({})} />
        </ActionRow>
      </ListGroup>
      <Text variant="supporting" ink="secondary">
        A search by date tells you which book to open.
      </Text>
      {editing && <BookSheet {...editing} onClose={() => setEditing(undefined)} />}
    </Section>
  );
}

function BookSheet({ opened, onClose }: { opened?: PaperBook; onClose(): void }) {
  const { items } = useJournal();
  const { cryptography } = useServices();
  const confirm = useConfirm();
  const mayDiscard = useDiscardQuestion();
  const close = useWhileHere(onClose);
  const [id] = useState(() => opened?.id ?? cryptography.randomId());
  const [form, setForm] = useState(() => bookFormOf(opened));
  const [tried, setTried] = useState(false);
  const { book, errors } = readBook(id, form, useToday());

  const saving = useSubmission(async () => {
    setTried(true);
    if (book) await items.save(PAPER_BOOK, book, opened).then(close);
  });
  const removing = useSubmission(async () => {
    const question = { title: 'Remove this book?', message: 'Searches will no longer point to it.' };
    if (await confirm({ ...question, confirmLabel: 'Remove book', risky: true }))
      await items.remove(PAPER_BOOK, [id]).then(close);
  });
  async function leave() {
    if (isSame(form, bookFormOf(opened)) || (await mayDiscard())) onClose();
  }

  const input = (key: keyof BookForm) => ({
    row: true,
    value: form[key],
    error: tried ? errors[key] : undefined,
    onChangeText: (text: string) => setForm((typed) => ({ ...typed, [key]: text })),
  });
  const failure = saving.failure ?? removing.failure;
  const footer = (
    <ButtonRow>
      {opened && <Button variant="tinted" label="Remove" onPress={removing.submit} />}
      <Button fill label="Save" onPress={saving.submit} />
    </ButtonRow>
  );
  return (
    <Sheet title="Paper book" onClose={leave} footer={footer}>
      {failure && <Banner tone="danger" message={failure} />}
      <ListGroup>
        <TextField label="Name" placeholder="Such as Book 1" {...input('name')} />
        <DateField label="First entry" {...input('from')} />
        <DateField label="Last entry" placeholder="Still in use" {...input('to')} />
        <TextField label="Kept at" placeholder="Such as office safe" {...input('keptAt')} />
      </ListGroup>
    </Sheet>
  );
}
