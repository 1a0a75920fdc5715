import { useState } from 'react';

import { DeliverActions } from '@/components/tasks/DeliverActions';
import { DeliverSheet } from '@/components/tasks/DeliverSheet';
import { ExplainedError } from '@/core/errors';
import { formatCount, today } from '@/core/model/display';
import { newerRecords } from '@/core/model/unread';
import { writeArchive, type ArchiveContents } from '@/core/output/archive/write-archive';
import type { Make, Remark } from '@/core/output/deliver';
import { ownRecords } from '@/core/output/own-records';
import { uncoveredNote, verifyAddress } from '@/core/output/verify/wording';
import { booksFrom } from '@/core/rules/business/books';
import { Banner, ListGroup, ListRow, Screen, Section } from '@/design';
import { useJournalIfPhone, useSource } from '@/providers/journal';
import { useServices } from '@/providers/services';

import { ServerKeyRow } from './ServerKeyRow';

interface ArchiveScreenProps {
  /** Resolves to true once the notary has shown who they are. */
  unlock(): Promise<boolean>;
  onBack(): void;
}

export function ArchiveScreen({ unlock, onBack }: ArchiveScreenProps) {
  const source = useSource();
  const { build, clock } = useServices();
  const journal = useJournalIfPhone();
  const [savingOwn, setSavingOwn] = useState(false);
  const { items } = source;

  async function mustUnlock() {
    if (!(await unlock()))
      throw new ExplainedError('Only the notary can export the journal. Unlock to go on.');
  }

  const make: Make = async (report) => {
    await mustUnlock();
    let contents: ArchiveContents;
    return {
      name: `Notary-journal-${today(clock)}.zip`,
      mimeType: 'application/zip',
      async produce(write) {
        contents = await writeArchive(source, write, { viewerUrl: build.viewerUrl, clock, report });
      },
      remark: () => remarkOn(contents),
    };
  };

  const footer = <DeliverActions make={make} downloadLabel="Unlock and export" />;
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
            detail={`With it, anyone can check that nothing was changed, at ${verifyAddress(build.viewerUrl)}`}
          />
        </ListGroup>
      </Section>
      <Section title="A separate file, for you alone">
        <ListGroup>
          <ListRow
            icon="briefcase-outline"
            label="Your private records"
            detail="Business data, imports and the request log. None of it is in the archive."
            onPress={() => setSavingOwn(true)}
          />
        </ListGroup>
      </Section>
      <Section title="To verify it years from now">
        <ListGroup>
          <ServerKeyRow />
        </ListGroup>
      </Section>
      {savingOwn && items && (
        <DeliverSheet
          title="Your private records"
          message="One ZIP of spreadsheets: clients, jobs, payments, trips, expenses, earlier journals and requests. It is not encrypted, and is not for whoever gets your journal."
          make={() => mustUnlock().then(() => ownRecords(journal ?? booksFrom(source, items), clock))}
          onClose={() => setSavingOwn(false)}
        />
      )}
    </Screen>
  );
}

function remarkOn({ entries, uncovered, damaged, newer }: ArchiveContents): Remark {
  const cautions = [
    damaged > 0 &&
      `${formatCount(damaged, 'record or image is', 'records or images are')} missing or damaged. Check journal says where.`,
    newer > 0 && `${newerRecords(newer)}. Update and export again for complete pages.`,
    uncovered > 0 && uncoveredNote(uncovered),
  ].filter(Boolean);
  return {
    message: [`The archive holds ${formatCount(entries, 'entry', 'entries')}.`, ...cautions].join(' '),
    warns: cautions.length > 0,
  };
}
