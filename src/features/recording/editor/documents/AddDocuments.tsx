import { memo, useMemo, useState } from 'react';

import type { Edit } from '@/core/model/draft';
import { addPackage, addTitles, notYetIn, removeAllDocuments } from '@/core/rules/draft/document-edits';
import { completeTitle, type PackageDocument } from '@/core/rules/packages';
import { Chip, ListGroup, ListRow, Row } from '@/design';
import { useSetting } from '@/providers/journal';
import { useServices } from '@/providers/services';

import { useDraft, useEditing } from '../editing';
import { useHabits } from '../useHabits';
import { AddDocumentsSheet } from './AddDocumentsSheet';

const PACKAGES_AT_HAND = 3;
const TITLES_AT_HAND = 4;
/** Past this many documents the list is long enough, and suggestions move into the sheet. */
const SHORT_LIST = 2;

export const AddDocuments = memo(function AddDocuments() {
  const { cryptography } = useServices();
  const { current, edit, ask } = useEditing();
  const packages = useSetting('packages');
  const { titles: recent } = useHabits();
  const count = useDraft(({ documents }) => documents.length);
  const signed = useDraft(({ people }) => people.some(({ signing }) => signing));
  const [choosing, setChoosing] = useState(false);

  const ownTitles = useMemo(
    () => [...recent, ...(packages ?? []).flatMap(({ documents }) => documents)],
    [recent, packages],
  );
  const usualTitles = useMemo(() => completeTitle('', recent), [recent]);
  const newId = () => cryptography.randomId();

  async function add(addition: Edit) {
    const before = current();
    await edit(addition);
    // After a refusal the sheet stays, with what was typed in it.
    if (current() !== before) setChoosing(false);
  }
  const onTitles = (titles: PackageDocument[]) => add(addTitles(titles, newId));
  const onPackage = (documents: PackageDocument[]) => add(addPackage(documents, newId));

  async function removeAll() {
    const question = {
      title: `Remove all ${count} documents?`,
      message: 'The signers and everything else stay in this draft.',
      confirmLabel: 'Remove them',
      risky: true,
    };
    if (await ask(question)) await edit(removeAllDocuments);
  }

  return (
    <>
      {count <= SHORT_LIST && !signed && (
        <Row wrap>
          {count === 0 &&
            packages
              ?.slice(0, PACKAGES_AT_HAND)
              .map(({ id, name, documents }) => (
                <Chip
                  key={id}
                  label={name}
                  aria-label={`Add the ${name} package`}
                  icon="albums-outline"
                  onPress={() => onPackage(documents)}
                />
              ))}
          {notYetIn(current(), usualTitles)
            .slice(0, TITLES_AT_HAND)
            .map((usual) => (
              <Chip
                key={usual.title}
                label={usual.title}
                aria-label={`Add ${usual.title}`}
                icon="add"
                onPress={() => onTitles([usual])}
              />
            ))}
        </Row>
      )}
      <ListGroup>
        <ListRow
          label="Add documents"
          aria-label="Add documents"
          detail={count === 0 ? 'Type a title, paste a list or pick a package' : undefined}
          icon="documents-outline"
          onPress={() => setChoosing(true)}
        />
        {count > SHORT_LIST && (
          <ListRow
            label="Remove all documents"
            icon="trash-outline"
            tone="neutral"
            trailing={false}
            onPress={removeAll}
          />
        )}
      </ListGroup>
      {choosing && (
        <AddDocumentsSheet
          ownTitles={ownTitles}
          packages={packages ?? []}
          onTitles={onTitles}
          onPackage={onPackage}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
});
