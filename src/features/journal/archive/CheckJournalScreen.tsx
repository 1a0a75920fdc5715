import { TaskProgress } from '@/components/tasks/TaskProgress';
import { useLongTask } from '@/components/tasks/useLongTask';
import { explain } from '@/core/errors';
import { checkJournal, type JournalCheck } from '@/core/output/verify/check-journal';
import { Fault } from '@/core/output/verify/verify-ledger';
import { uncoveredNote, WHAT_IT_PROVES } from '@/core/output/verify/wording';
import { Banner, Button, Column, EmptyState, ListGroup, ListRow, Screen, Text } from '@/design';
import { useSource } from '@/providers/journal';
import { useServices } from '@/providers/services';

import { FindingsReport } from './FindingsReport';

export function CheckJournalScreen({ onBack }: { onBack(): void }) {
  const source = useSource();
  const { cryptography } = useServices();
  const check = useLongTask((report) => checkJournal(source, { cryptography, report }));
  const { result, error } = check;
  const fault = error instanceof Fault && error;
  const finished = !!(result ?? fault);

  const footer = check.running ? (
    <TaskProgress progress={check.progress} onCancel={check.cancel} />
  ) : (
    <Button
      label={finished ? 'Check again' : 'Check now'}
      variant={finished ? 'tinted' : 'filled'}
      onPress={() => check.start()}
    />
  );
  return (
    <Screen title="Check journal" onBack={onBack} footer={footer}>
      {error && !fault && <Banner tone="warning" title="The check didn’t finish" message={explain(error)} />}
      {!finished && <WhatIsChecked />}
      {result && <Passed {...result} />}
      {fault && (
        <Column>
          <Banner tone="danger" title="The check failed" message={fault.message} />
          <Text ink="secondary">
            Stay signed in on your phone, export an archive to keep what is there now, and contact support.
          </Text>
        </Column>
      )}
    </Screen>
  );
}

const WhatIsChecked = () => (
  <>
    <EmptyState
      icon="shield-checkmark-outline"
      title="Confirm that nothing has changed"
      message="Each time you sync, Sealbook signs a receipt for your whole journal. This compares your journal with the newest receipt."
    />
    <ListGroup>
      <ListRow
        icon="document-text-outline"
        label="Entries and corrections"
        detail="Word for word as you submitted them"
      />
      <ListRow icon="finger-print" label="Signatures and thumbprints" detail="Each one with its own entry" />
      <ListRow icon="list-outline" label="Numbering and order" detail="Nothing removed, added or moved" />
    </ListGroup>
  </>
);

function Passed({ findings, uncovered }: JournalCheck) {
  if (!findings && uncovered === 0) {
    return <Banner title="Nothing to check yet" message="Come back after your first entry." />;
  }
  return (
    <>
      <Column gap="sm">
        {findings && <Banner tone="success" title="Your journal is intact" message={WHAT_IT_PROVES} />}
        {uncovered > 0 && (
          <Banner
            title="Waiting for a receipt"
            message={`${uncoveredNote(uncovered)} Nothing there has changed since you recorded it.`}
          />
        )}
      </Column>
      {findings && <FindingsReport findings={findings} />}
    </>
  );
}
