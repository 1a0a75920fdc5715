import { useState } from 'react';

import { TaskProgress } from '@/components/tasks/TaskProgress';
import { explain } from '@/core/errors';
import { sum } from '@/core/lists';
import { formatCount, formatMoney, formatNumber } from '@/core/model/display';
import type { PickedFile } from '@/core/ports/file-picker';
import type { Remark } from '@/core/rules/imports/read';
import { spanOf } from '@/core/rules/imports/save';
import { formatDateRange } from '@/core/rules/typing/date-range';
import { ActionRow, Banner, Button, ListGroup, ListRow, Section, Sheet, useToast, ValueRow } from '@/design';
import { ImportedRows } from '@/features/journal/imports/ImportedRows';

import { ImportColumns } from './ImportColumns';
import { useImport, type Preview } from './useImport';

const SAMPLE_ROWS = 3;
const FIRST_REMARKS = 5;
const MORE_REMARKS = 50;

export function ImportSheet({ picked, onClose }: { picked: PickedFile; onClose(): void }) {
  const { preview, barsIdNumber, reading, saving, readWith } = useImport(picked);
  const toast = useToast();
  const error = reading.error ?? saving.error;
  const task = [reading, saving].find(({ running }) => running);
  const rows = formatCount(preview?.newRows ?? 0, 'row');
  const isDated = preview?.roles.includes('date');

  function save(shown: Preview) {
    saving.start(shown, () => {
      toast(`${rows} imported`);
      onClose();
    });
  }

  const footer = task ? (
    <TaskProgress progress={task.progress} onCancel={onClose} />
  ) : preview?.newRows && !reading.error ? (
    <Button label={`Import ${rows}`} onPress={() => save(preview)} />
  ) : (
    <Button variant="tinted" label="Done" onPress={onClose} />
  );
  return (
    <Sheet title={picked.name} onClose={onClose} footer={footer}>
      {error && <Banner tone="danger" title="Nothing was imported" message={explain(error)} />}
      {preview && !isDated && (
        <Banner tone="warning" message="Choose the column that holds the date of each act." />
      )}
      {barsIdNumber && preview?.roles.includes('dropped') && (
        <Banner
          tone="neutral"
          message="Your state bars ID numbers from a journal. Columns, below, shows what is left out."
        />
      )}
      {preview && preview.rows.length > 0 && <Outcome {...preview} />}
      {preview && isDated && <Remarks title="Can’t be imported" remarks={preview.unreadable} />}
      {preview && <ImportColumns {...preview} onChange={(layout) => !saving.running && readWith(layout)} />}
      {preview && isDated && <Remarks title="Also in this file" remarks={preview.remarks} />}
    </Sheet>
  );
}

function Outcome(file: Preview) {
  const { rows, newRows, roles } = file;
  return (
    <>
      {newRows === 0 && (
        <Banner
          tone="neutral"
          title="Already imported"
          message="To import it with other columns, first undo the earlier import."
        />
      )}
      <ListGroup>
        <ValueRow label="Rows" value={formatNumber(rows.length)} />
        {newRows > 0 && newRows < rows.length && (
          <ValueRow label="Imported before" value={formatNumber(rows.length - newRows)} />
        )}
        <ValueRow label="Dates" value={formatDateRange(spanOf(rows))} />
        {roles.includes('fee') && (
          <ValueRow label="Notarial fees" value={formatMoney(sum(rows.map(({ feeCents }) => feeCents)))} />
        )}
      </ListGroup>
      <Section title="First rows">
        <ImportedRows rows={rows.slice(0, SAMPLE_ROWS).map((row) => ({ row, file }))} />
      </Section>
    </>
  );
}

function Remarks({ title, remarks }: { title: string; remarks: Remark[] }) {
  const [shown, setShown] = useState(FIRST_REMARKS);
  if (remarks.length === 0) return null;
  return (
    <Section title={title} note={formatCount(remarks.length, 'row')}>
      <ListGroup>
        {remarks.slice(0, shown).map(({ row, reason }) => (
          <ListRow key={row} label={`Row ${row}`} detail={reason} />
        ))}
        {remarks.length > shown && (
          <ActionRow>
            <Button variant="text" label="Show more" onPress={() => setShown(shown + MORE_REMARKS)} />
          </ActionRow>
        )}
      </ListGroup>
    </Section>
  );
}
