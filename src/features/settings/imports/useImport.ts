import { useEffect, useEffectEvent, useState } from 'react';

import { useLongTask } from '@/components/tasks/useLongTask';
import { breather } from '@/core/breather';
import { fromUtf8 } from '@/core/bytes';
import { hashOf } from '@/core/formats/encryption/hash';
import { today } from '@/core/model/display';
import type { PickedFile } from '@/core/ports/file-picker';
import { readEarlierJournal, readTable, type Layout } from '@/core/rules/imports/read';
import { countNew, saveImport, type ReadFile } from '@/core/rules/imports/save';
import { tooLarge } from '@/core/rules/imports/table';
import { fieldRule } from '@/core/rules/states/field-rules';
import { useCommissions } from '@/providers/commissions';
import { useJournal } from '@/providers/journal';
import { useServices } from '@/providers/services';

export type Preview = ReadFile & { newRows: number };

/** Reads the file, reads it again whenever its layout is changed, and saves what was shown. */
export function useImport({ name: fileName, bytes }: PickedFile) {
  const { items } = useJournal();
  const services = useServices();
  const { clock, cryptography } = services;
  const barsIdNumber = useCommissions().every(({ state }) => fieldRule(state, 'idNumber').barred);
  const [preview, setPreview] = useState<Preview>();

  const reading = useLongTask(async (report, layout: Layout | undefined): Promise<Preview> => {
    if (!bytes) throw tooLarge();
    const breathe = breather(clock);
    const circumstances = {
      today: today(clock),
      barsIdNumber,
      onProgress(done: number, total: number) {
        report({ step: 'Reading the rows', done, total });
        return breathe();
      },
    };
    const read = await (preview && layout
      ? readTable(preview.table, layout, circumstances)
      : readEarlierJournal(fromUtf8(bytes), circumstances));
    const file = { ...read, fileName, fingerprint: await hashOf(services, bytes) };
    return { ...file, newRows: await countNew(items, file) };
  });
  const saving = useLongTask((report, file: ReadFile) =>
    saveImport(file, { items, report, today: today(clock), randomId: () => cryptography.randomId() }),
  );

  function readWith(layout: Layout) {
    reading.cancel();
    if (preview) setPreview({ ...preview, ...layout });
    reading.start(layout, setPreview);
  }
  const readFirst = useEffectEvent(() => reading.start(undefined, setPreview));
  useEffect(() => readFirst(), []);

  return { preview, barsIdNumber, reading, saving, readWith };
}
