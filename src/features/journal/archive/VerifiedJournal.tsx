import { useState } from 'react';

import type { EntryFilter } from '@/core/model/source';
import type { VerifiedArchive } from '@/core/output/archive/open-verified';
import { verdictOn } from '@/core/output/archive/verdict';
import { verifyAddress } from '@/core/output/verify/wording';
import { Banner, Button, Column, IconButton, LayerHost, Panes, Screen, useTwoPanes } from '@/design';
import { SourceProvider } from '@/providers/journal';
import { useServices } from '@/providers/services';

import { FindingsReport } from './FindingsReport';
import { EntryView } from '../entry/EntryView';
import { JournalList } from '../list/JournalList';
import { JournalPrintSheet } from '../print/JournalPrintSheet';

interface VerifiedJournalProps extends VerifiedArchive {
  fileName: string;
  onBack(): void;
}

/** The verdict, beside the entries read from the very records that were verified. */
export function VerifiedJournal(props: VerifiedJournalProps) {
  const twoPanes = useTwoPanes();
  const [filter, setFilter] = useState<EntryFilter>({});
  const [browsing, setBrowsing] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const [printing, setPrinting] = useState(false);

  const detail = openId ? (
    <EntryView key={openId} id={openId} printLabel="Print this entry" onBack={() => setOpenId(undefined)} />
  ) : (
    <Verdict {...props} onBrowse={twoPanes ? undefined : () => setBrowsing(true)} />
  );
  const print = (
    <IconButton
      icon="print-outline"
      label="Print the journal"
      ink="accent"
      onPress={() => setPrinting(true)}
    />
  );
  return (
    <SourceProvider source={props.source}>
      <LayerHost>
        <Panes front={browsing && !openId ? 'list' : 'detail'} detail={detail}>
          <Screen
            title="Verified entries"
            onBack={twoPanes ? undefined : () => setBrowsing(false)}
            actions={print}
            scrolls={false}
          >
            <JournalList
              filter={filter}
              onFilter={setFilter}
              selectedId={openId}
              onOpen={setOpenId}
              empty={null}
            />
          </Screen>
        </Panes>
        {printing && <JournalPrintSheet filter={filter} onClose={() => setPrinting(false)} />}
      </LayerHost>
    </SourceProvider>
  );
}

function Verdict(props: VerifiedJournalProps & { onBrowse?(): void }) {
  const { fileName, findings, onBack, onBrowse } = props;
  const { whole, title, message, notes } = verdictOn(props, verifyAddress(useServices().build.viewerUrl));
  const footer = onBrowse && <Button label="Show the verified entries" onPress={onBrowse} />;
  return (
    <Screen title="Verify an archive" subtitle={fileName} onBack={onBack} footer={footer}>
      <Column gap="sm">
        <Banner tone={whole ? 'success' : 'warning'} title={title} message={message} />
        {notes.map((note, at) => (
          <Banner key={at} tone="neutral" {...note} />
        ))}
        {!whole && (
          <Banner tone="neutral" message="Rely on the entries shown here. All of them are verified." />
        )}
      </Column>
      <FindingsReport findings={findings} />
    </Screen>
  );
}
