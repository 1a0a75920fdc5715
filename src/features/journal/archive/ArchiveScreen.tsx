import { TaskProgress } from '@/components/tasks/TaskProgress';
import { useLongTask } from '@/components/tasks/useLongTask';
import { explain, ExplainedError } from '@/core/errors';
import { formatCount, today } from '@/core/model/display';
import { newerRecords } from '@/core/model/unread';
import { writeArchive, type ArchiveContents } from '@/core/output/archive/write-archive';
import { uncoveredNote } from '@/core/output/verify/wording';
import { Banner, Button, ListGroup, ListRow, Screen, Section } from '@/design';
import { useSource } from '@/providers/journal';
import { useServices } from '@/providers/services';

import { ServerKeyRow } from './ServerKeyRow';

interface ArchiveScreenProps {
  /** Resolves to true once the notary has shown who they are. */
  unlock(): Promise<boolean>;
  onBack(): void;
}

export function ArchiveScreen({ unlock, onBack }: ArchiveScreenProps) {
  const source = useSource();
  const { clock, files } = useServices();
  const archive = useLongTask(async (report) => {
    if (!(await unlock()))
      throw new ExplainedError('Only the notary can export the journal. Unlock to go on.');
    let contents: ArchiveContents | undefined;
    await files.share({
      name: `Notary-journal-${today(clock)}.zip`,
      mimeType: 'application/zip',
      async produce(write) {
        contents = await writeArchive(source, write, report);
      },
    });
    return contents;
  });

  const footer = archive.running ? (
    <TaskProgress progress={archive.progress} onCancel={archive.cancel} />
  ) : (
    <>
      {archive.error && (
        <Banner tone="warning" title="No archive was made" message={explain(archive.error)} />
      )}
      {archive.result && <Exported {...archive.result} />}
      <Button label="Unlock and export" icon="lock-open-outline" onPress={() => archive.start()} />
    </>
  );
  return (
    <Screen title="Export archive" onBack={onBack} footer={footer}>
      <Banner
        tone="warning"
        title="The archive is not encrypted"
        message="Anyone who has the file can read your signers’ details. Keep it as you would a paper journal."
      />
      <Section title="In one ZIP file">
        <ListGroup>
          <ListRow
            icon="book-outline"
            label="Your whole journal"
            detail="Every entry, correction, signature and thumbprint, exactly as recorded."
          />
          <ListRow
            icon="reader-outline"
            label="Pages and a spreadsheet"
            detail="They open on any computer, with no Sealbook and no subscription."
          />
          <ListRow
            icon="ribbon-outline"
            label="Sealbook’s signed receipt"
            detail="With it, anyone can verify that nothing was changed."
          />
        </ListGroup>
      </Section>
      <Section title="To verify it years from now">
        <ListGroup>
          <ServerKeyRow />
        </ListGroup>
      </Section>
    </Screen>
  );
}

function Exported({ entries, uncovered, damaged, newer }: ArchiveContents) {
  const cautions = [
    damaged > 0 &&
      `${formatCount(damaged, 'record or image is', 'records or images are')} missing or damaged. Check journal says where.`,
    newer > 0 && `${newerRecords(newer)}. Update and export again for complete pages.`,
    uncovered > 0 && uncoveredNote(uncovered),
  ].filter(Boolean);
  return (
    <Banner
      tone={cautions.length > 0 ? 'warning' : 'success'}
      title={`Archive made, with ${formatCount(entries, 'entry', 'entries')}`}
      message={cautions.join(' ')}
    />
  );
}
