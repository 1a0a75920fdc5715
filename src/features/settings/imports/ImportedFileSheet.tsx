import { useSubmission } from '@/components/fields/useSubmission';
import { formatCount, formatDate, formatNumber } from '@/core/model/display';
import type { ImportedFile } from '@/core/rules/imports/earlier';
import { undoImport } from '@/core/rules/imports/undo';
import { formatDateRange } from '@/core/rules/typing/date-range';
import { Banner, Button, ListGroup, Sheet, useConfirm, useToast, ValueRow } from '@/design';
import { useJournal } from '@/providers/journal';

export function ImportedFileSheet({ file, onClose }: { file: ImportedFile; onClose(): void }) {
  const { items } = useJournal();
  const confirm = useConfirm();
  const toast = useToast();
  const { fileName, rowCount, rowsHere, leftOut } = file;

  const undoing = useSubmission(async () => {
    await undoImport(items, file.fingerprint);
    toast('Import undone');
  });
  async function undo() {
    const message = `Its ${formatCount(rowCount, 'row')} will leave Sealbook on all your devices. Your entries and the file itself stay as they are.`;
    if (await confirm({ title: 'Undo this import?', message, confirmLabel: 'Remove the rows', risky: true }))
      undoing.submit();
  }

  return (
    <Sheet
      title={fileName}
      onClose={onClose}
      footer={<Button variant="tinted" label="Undo import" busy={undoing.busy} onPress={undo} />}
    >
      {undoing.failure && <Banner tone="danger" message={undoing.failure} />}
      {rowsHere < rowCount && (
        <Banner
          tone="warning"
          title={`Only ${formatNumber(rowsHere)} of its rows are here`}
          message="The rest may still be syncing. If the import was cut off, import the file again."
        />
      )}
      <ListGroup>
        <ValueRow label="Rows" value={formatNumber(rowCount)} />
        <ValueRow label="Dates" value={formatDateRange(file)} />
        <ValueRow label="Imported" value={formatDate(file.importedOn)} />
        {leftOut.length > 0 && (
          <ValueRow
            label="Could not be read"
            value={`${leftOut.length > 1 ? 'Rows' : 'Row'} ${leftOut.join(', ')}`}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
