import { useState } from 'react';

import type { JournalEntry } from '@/core/model/source';
import { ListGroup, ListRow, Sheet, Text } from '@/design';

import { CopySheet } from './CopySheet';
import { PrintActions } from './PrintActions';

export function EntryPrintSheet({ entry, onClose }: { entry: JournalEntry; onClose(): void }) {
  const [copying, setCopying] = useState(false);
  if (copying) return <CopySheet entry={entry} onClose={onClose} />;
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
      {entry.record.documents.length > 0 && !entry.unreadCorrection && (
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
