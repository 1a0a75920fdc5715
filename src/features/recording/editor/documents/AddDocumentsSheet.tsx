import { useState } from 'react';

import { LIMITS } from '@/core/limits';
import { formatCount } from '@/core/model/display';
import type { DocumentPackage } from '@/core/model/settings';
import {
  completeTitle,
  offersFromText,
  startersToOffer,
  tickedDocuments,
  type PackageDocument,
} from '@/core/rules/packages';
import { Button, Chip, Icon, ListGroup, ListRow, Row, Section, Sheet, TextField, useConfirm } from '@/design';

interface AddDocumentsSheetProps {
  ownTitles: PackageDocument[];
  packages: DocumentPackage[];
  onTitles(titles: PackageDocument[]): void;
  onPackage(documents: PackageDocument[]): void;
  onClose(): void;
}

const DISCARD_TITLES = {
  title: 'Leave without adding?',
  message: 'What you typed has not been added to the entry.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep typing',
};

export function AddDocumentsSheet({
  ownTitles,
  packages,
  onTitles,
  onPackage,
  onClose,
}: AddDocumentsSheetProps) {
  const confirm = useConfirm();
  const [text, setText] = useState('');
  const typed = tickedDocuments(offersFromText(text).value ?? []);

  async function close() {
    if (typed.length === 0 || (await confirm(DISCARD_TITLES))) onClose();
  }

  const footer = typed.length > 0 && (
    <Button label={`Add ${formatCount(typed.length, 'document')}`} onPress={() => onTitles(typed)} />
  );
  return (
    <Sheet title="Add documents" onClose={close} footer={footer}>
      <TextField
        label="Document titles"
        placeholder="Type a title, or paste a list"
        autoCapitalize="words"
        multiline
        value={text}
        onChangeText={setText}
      />
      {typed.length > 1 ? (
        <ListGroup>
          {typed.slice(0, LIMITS.documents).map(({ title }, index) => (
            <ListRow key={index} label={title} />
          ))}
        </ListGroup>
      ) : (
        <Row wrap>
          {completeTitle(typed[0]?.title ?? '', ownTitles).map((offered) => (
            <Chip
              key={offered.title}
              label={offered.title}
              aria-label={`Add ${offered.title}`}
              icon="add"
              onPress={() => onTitles([offered])}
            />
          ))}
        </Row>
      )}
      {typed.length === 0 && (
        <Section title="Packages">
          <ListGroup>
            {[...packages, ...startersToOffer(packages)].map(({ id, name, documents }) => (
              <ListRow
                key={id}
                icon="albums-outline"
                label={name}
                detail={formatCount(documents.length, 'document')}
                trailing={<Icon name="add" ink="accent" />}
                onPress={() => onPackage(documents)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </Sheet>
  );
}
