import { useState, type ReactNode } from 'react';

import { formatDate } from '@/core/model/display';
import type { EarlierRow } from '@/core/rules/imports/earlier';
import { Banner, ListGroup, ListRow, Pill, Sheet, ValueRow } from '@/design';

const nameOf = ({ row }: EarlierRow) => row.name || 'No name';

interface ImportedRowsProps {
  rows: EarlierRow[];
  /** Among entries, each must say that it is not one. */
  marked?: boolean;
  children?: ReactNode;
}

/** Each opens to all of its cells. */
export function ImportedRows({ rows, marked, children }: ImportedRowsProps) {
  const [opened, setOpened] = useState<EarlierRow>();
  return (
    <>
      <ListGroup>
        {rows.map((each, at) => (
          <ListRow
            key={at}
            strong
            testID="imported-row"
            label={nameOf(each)}
            detail={[formatDate(each.row.localDate), each.row.act, each.row.title]
              .filter(Boolean)
              .join(' · ')}
            status={marked && <Pill label="Imported" />}
            onPress={() => setOpened(each)}
          />
        ))}
        {children}
      </ListGroup>
      {opened && (
        <Sheet title={nameOf(opened)} onClose={() => setOpened(undefined)}>
          <Banner
            tone="neutral"
            title={`Row ${opened.row.row} of ${opened.file.fileName}`}
            message="This is not a Sealbook entry. For a certified copy, go to the journal that it came from."
          />
          <ListGroup>
            {opened.row.cells.map(
              (cell, at) =>
                !!cell && <ValueRow key={at} label={opened.file.headings[at] ?? ''} value={cell} />,
            )}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
