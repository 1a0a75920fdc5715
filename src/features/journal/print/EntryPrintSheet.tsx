import { useState } from 'react';

import type { JournalEntry } from '@/core/model/source';
import { ListGroup, ListRow, Sheet, Text } from '@/design';
import { useJournalIfPhone } from '@/providers/journal';

import { CopySheet } from './CopySheet';
import { PrintActions } from './PrintActions';
import { LoggedCopySheet } from '../requests/LoggedCopySheet';

export function EntryPrintSheet({ entry, onClose }: { entry: JournalEntry; onClose(): void }) {
  const [copying, setCopying] = useState(false);
  const Copying = useJournalIfPhone() ? LoggedCopySheet : CopySheet;
  if (copying) return <Copying entry={entry} onClose={onClose} />;
  return (
    <Sheet
      title={`Print entry ${entry.seq}`}
      onClose={onClose}
      footer={<PrintActions request={{ kind: 'entry', entry }} onDone={onClose} />}
    >
      <Text ink="secondary">
        The whole entry, with every signer’s ID details, signature and thumbprint. It is meant for your own
        records.
      </Text>
      {!entry.unreadCorrection && (
        <ListGroup>
          <ListRow
            label="Make a copy for someone else"
            detail="Only the lines you choose, with a certification to sign."
            icon="ribbon-outline"
            onPress={() => setCopying(true)}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
