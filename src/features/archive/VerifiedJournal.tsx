import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VerifiedArchive } from '@/core/archive/open-verified';
import { archiveCautions, verdictOn } from '@/core/verify/wording';
import { Banner, Column, IconButton, Screen, Section, SPACE } from '@/design';
import { EntryView } from '@/features/entry/EntryView';
import { JournalList } from '@/features/journal/JournalList';
import { ALL_DATES } from '@/features/journal/JournalSearch';
import { JournalPrintSheet } from '@/features/print/JournalPrintSheet';
import { SourceProvider } from '@/providers/journal';

import { FindingsReport } from './FindingsReport';

interface VerifiedJournalProps extends VerifiedArchive {
  fileName: string;
  receiptCode?: string;
  onBack(): void;
}

/** The verdict, and the entries read from the very records that were verified. */
export function VerifiedJournal({
  fileName,
  receiptCode,
  findings,
  uncovered,
  source,
  onBack,
}: VerifiedJournalProps) {
  const [text, setText] = useState('');
  const [range, setRange] = useState(ALL_DATES);
  const [openId, setOpenId] = useState<string>();
  const [printing, setPrinting] = useState(false);
  const searching = !!(text || range.from || range.to);

  const report = (
    <Column gap="xl" style={styles.report}>
      <FindingsReport findings={findings} />
      <Section title="Verified entries">
        <Banner
          tone="neutral"
          message={['Rely on the entries below.', ...archiveCautions(uncovered)].join(' ')}
        />
      </Section>
    </Column>
  );
  const print = (
    <IconButton
      label="Print the journal"
      icon="print-outline"
      ink="accent"
      onPress={() => setPrinting(true)}
    />
  );
  return (
    <SourceProvider source={source}>
      <View style={openId ? styles.hidden : styles.fill}>
        <Screen title="Verify an archive" subtitle={fileName} onBack={onBack} actions={print} scrolls={false}>
          <View style={styles.verdict}>
            <Banner tone="success" title="Verified" message={verdictOn(receiptCode)} />
          </View>
          <JournalList
            text={text}
            onText={setText}
            range={range}
            onRange={setRange}
            onOpen={setOpenId}
            header={!searching && report}
            empty={null}
          />
        </Screen>
      </View>
      {!!openId && (
        <EntryView id={openId} printLabel="Print this entry" onBack={() => setOpenId(undefined)} />
      )}
      {printing && <JournalPrintSheet filter={{ text, ...range }} onClose={() => setPrinting(false)} />}
    </SourceProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  verdict: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  report: { paddingVertical: SPACE.xs },
});
