import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { explain } from '@/core/errors';
import { LIMITS } from '@/core/limits';
import { formatCount } from '@/core/model/display';
import type { PickedFile } from '@/core/ports/file-picker';
import { importedFiles } from '@/core/rules/imports/earlier';
import { IMPORT_LIMIT } from '@/core/rules/imports/table';
import { formatDateRange } from '@/core/rules/typing/date-range';
import { ActionRow, Banner, Button, ListGroup, ListRow, Pill, Section, Text } from '@/design';
import { useJournal } from '@/providers/journal';
import { usePhone } from '@/providers/services';
import { useShowFailure } from '@/providers/useShowFailure';

import { ImportedFileSheet } from './ImportedFileSheet';
import { ImportSheet } from './ImportSheet';

export function ImportedFiles() {
  const { items } = useJournal();
  const { filePicker } = usePhone();
  const showFailure = useShowFailure();
  const [picked, setPicked] = useState<PickedFile>();
  const [openedId, setOpenedId] = useState<string>();
  const { data: files = [], error } = useQuery({
    queryKey: ['items', 'imported files'],
    queryFn: () => importedFiles(items),
    // An import under way is not listed until it is whole.
    enabled: !picked,
    structuralSharing: false,
  });
  const opened = files.find(({ id }) => id === openedId);
  const pick = () => void filePicker.pickCsv(LIMITS.importBytes).then(setPicked, showFailure);

  return (
    <Section title="Imported files">
      {error && <Banner tone="danger" message={explain(error)} />}
      <ListGroup>
        {files.map((file) => (
          <ListRow
            key={file.id}
            strong
            icon="document-text-outline"
            label={file.fileName}
            detail={`${formatCount(file.rowCount, 'row')} · ${formatDateRange(file)}`}
            status={file.rowsHere < file.rowCount && <Pill tone="warning" label="Incomplete" />}
            onPress={() => setOpenedId(file.id)}
          />
        ))}
        <ActionRow>
          <Button variant="text" icon="add" label="Import a CSV file" onPress={pick} />
        </ActionRow>
      </ListGroup>
      <Text variant="supporting" ink="secondary">
        From another app, a remote platform or your own spreadsheet. A file can have up to {IMPORT_LIMIT}.
      </Text>
      {picked && <ImportSheet picked={picked} onClose={() => setPicked(undefined)} />}
      {opened && <ImportedFileSheet file={opened} onClose={() => setOpenedId(undefined)} />}
    </Section>
  );
}
