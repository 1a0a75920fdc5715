import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { DeliverSheet } from '@/components/tasks/DeliverSheet';
import { CHARGE, JOB, PAYMENT, type Client } from '@/core/model/business';
import type { JobFile } from '@/core/model/jobs';
import { OFFICE } from '@/core/model/office';
import { billFor, billNameOf } from '@/core/output/business/bill';
import { awaitsEntry, owedCents } from '@/core/rules/business/balance';
import { readClients } from '@/core/rules/business/books';
import { sentences } from '@/core/rules/states/wording';
import { Button, ButtonRow, EmptyState, IconButton, Screen, useConfirm } from '@/design';
import { goBack } from '@/navigation/go-back';
import { useWhileHere } from '@/navigation/useWhileHere';
import { useItem } from '@/providers/items';
import { useJournal, useJournalIfPhone } from '@/providers/journal';
import { useToday } from '@/providers/useNow';
import { useShowFailure } from '@/providers/useShowFailure';

import { JobBody } from './JobBody';
import { MarkPaid, nameOfJob, whenAndOrder } from './JobRow';
import { Loaded } from '../parts';
import { useBooks, useBusiness } from '../useBusiness';

export function JobScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Job key={id} id={id} />;
}

function Job({ id }: { id: string }) {
  const onPhone = !!useJournalIfPhone();
  const query = useBusiness('job', id, async (books) => {
    const file = await books.jobs.find(id);
    return file && !awaitsEntry(file) ? { file, client: (await readClients(books)).of(file.job) } : null;
  });
  const found = query.isEnabled ? query.data : undefined;
  const markPaid = found && onPhone && owedCents(found.file) > 0 && <MarkPaid fill {...found} />;

  return (
    <Screen
      title={found ? nameOfJob(found.file) : 'Job'}
      subtitle={found ? whenAndOrder(found.file) : undefined}
      onBack={goBack}
      actions={onPhone && found?.file.job.noEntry && <DeleteJob file={found.file} />}
      footer={found && <BillFooter {...found} nextStep={markPaid} />}
    >
      <Loaded query={query}>
        {(job) =>
          job ? (
            <JobBody {...job} />
          ) : (
            <EmptyState
              icon="search"
              title="This job isn’t here"
              message="It was deleted, or its entry has yet to sync from another phone."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function BillFooter({ file, client, nextStep }: { file: JobFile; client?: Client; nextStep: ReactNode }) {
  const books = useBooks();
  const today = useToday();
  const { data: office } = useItem(OFFICE, books.notaryId);
  const [open, setOpen] = useState(false);
  return (
    <>
      <ButtonRow>
        <Button
          label={billNameOf(file)}
          fill={!nextStep}
          variant={nextStep ? 'tinted' : 'filled'}
          onPress={() => setOpen(true)}
        />
        {nextStep}
      </ButtonRow>
      {open && (
        <DeliverSheet
          printable
          title={billNameOf(file)}
          message={sentences(
            'It lists notarial and other fees apart, and holds no ID details.',
            !office?.addresses.length && 'To put your address on it, add one under Title page in Settings.',
          )}
          make={() => billFor(books, file, client, today)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function DeleteJob({ file }: { file: JobFile }) {
  const { items } = useJournal();
  const confirm = useConfirm();
  const showFailure = useShowFailure();
  const leave = useWhileHere(goBack);

  async function remove() {
    const message = 'Its charges and payments go with it. Its miles stay in your log.';
    if (!(await confirm({ title: 'Delete this job?', message, confirmLabel: 'Delete job', risky: true })))
      return;
    const idsOf = (parts: { id: string }[]) => parts.map(({ id }) => id);
    await items.remove(PAYMENT, idsOf(file.payments));
    await items.remove(CHARGE, idsOf(file.charges));
    await items.remove(JOB, [file.job.id]);
    leave();
  }

  return (
    <IconButton
      label="Delete this job"
      icon="trash-outline"
      ink="secondary"
      onPress={() => remove().catch(showFailure)}
    />
  );
}
