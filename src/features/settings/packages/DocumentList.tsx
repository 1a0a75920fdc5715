import { memo, useState, type ReactNode } from 'react';

import { MoveButtons } from '@/components/reorder/MoveButtons';
import { reordered } from '@/components/reorder/reordered';
import { RowButton } from '@/components/reorder/RowButton';
import { SortableList, type Scroller } from '@/components/reorder/SortableList';
import { formatCount } from '@/core/model/display';
import type { ActType } from '@/core/model/vocabulary';
import { PACKAGE_ACT_TYPES, titleError, type PackageRow } from '@/core/rules/packages/package-form';
import { Button, ChoiceRow, IconButton, ListGroup, Section, Sheet, Text, TextField } from '@/design';

const ACT_CHOICES: Partial<Record<ActType | 'entry', string>> = {
  entry: 'Decided in the entry',
  ...PACKAGE_ACT_TYPES,
};

const keyOf = ({ key }: PackageRow) => key;

interface DocumentListProps {
  rows: PackageRow[];
  scroller: Scroller;
  onChange(rows: PackageRow[]): void;
}

export const DocumentList = memo(function DocumentList({ rows, scroller, onChange }: DocumentListProps) {
  const [openKey, setOpenKey] = useState<string>();
  const open = rows.find(({ key }) => key === openKey);
  const reorder = (keys: string[]) => onChange(reordered(rows, keys, keyOf));
  const finish = (edited: PackageRow) => {
    setOpenKey(undefined);
    if (edited !== open) onChange(rows.map((row) => (row.key === edited.key ? edited : row)));
  };
  return (
    <Section title={formatCount(rows.length, 'document')}>
      <SortableList items={rows} keyOf={keyOf} scroller={scroller} onReorder={reorder}>
        {({ key, title, actType }) => (
          <>
            <RowButton title={title} onPress={() => setOpenKey(key)}>
              <Text variant="supporting" ink={titleError(title) ? 'danger' : 'secondary'}>
                {titleError(title) ?? ACT_CHOICES[actType ?? 'entry']}
              </Text>
            </RowButton>
            <IconButton
              label={`Remove ${title}`}
              icon="close"
              ink="secondary"
              onPress={() => onChange(rows.filter((row) => row.key !== key))}
            />
          </>
        )}
      </SortableList>
      {open && (
        <DocumentSheet row={open} onDone={finish}>
          <MoveButtons keys={rows.map(keyOf)} moving={open.key} onReorder={reorder} />
        </DocumentSheet>
      )}
    </Section>
  );
});

interface DocumentSheetProps {
  row: PackageRow;
  /** However the sheet is closed, so that nothing typed is lost. */
  onDone(row: PackageRow): void;
  children: ReactNode;
}

function DocumentSheet({ row, onDone, children }: DocumentSheetProps) {
  const [edited, setEdited] = useState(row);
  const finish = () => onDone(edited);
  return (
    <Sheet title="Document" onClose={finish} footer={<Button label="Done" onPress={finish} />}>
      <ListGroup>
        <TextField
          row
          required
          label="Title"
          autoCapitalize="words"
          value={edited.title}
          error={titleError(edited.title)}
          onChangeText={(title) => setEdited({ ...edited, title })}
        />
        <ChoiceRow
          label="Act type"
          options={ACT_CHOICES}
          value={edited.actType ?? 'entry'}
          onChange={(choice) => setEdited({ ...edited, actType: choice === 'entry' ? undefined : choice })}
        />
      </ListGroup>
      {children}
    </Sheet>
  );
}
