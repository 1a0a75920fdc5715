import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { termsInWords } from '@/components/jobs/ClientRow';
import { ClientSheet } from '@/components/jobs/ClientSheet';
import { PAYMENT_METHODS } from '@/core/model/business';
import { formatMoney } from '@/core/model/display';
import { readClients } from '@/core/rules/business/books';
import { removeClient } from '@/core/rules/business/clients';
import type { Debt } from '@/core/rules/business/owed';
import {
  Button,
  IconButton,
  ListGroup,
  ListRow,
  Pill,
  Screen,
  Section,
  useConfirm,
  ValueRow,
} from '@/design';
import { goBack } from '@/navigation/go-back';
import { useWhileHere } from '@/navigation/useWhileHere';
import { useJournalIfPhone } from '@/providers/journal';
import { useShowFailure } from '@/providers/useShowFailure';

import { JobRow } from '../jobs/JobRow';
import { PaymentSheet } from '../jobs/PaymentSheet';
import { useOwed } from '../jobs/useOwed';
import { Headline, Loaded, MoreRow } from '../parts';
import { useBusiness } from '../useBusiness';

const FIRST_SHOWN = 20;

export function ClientScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OneClient key={id} clientId={id} />;
}

function OneClient({ clientId }: { clientId: string }) {
  const journal = useJournalIfPhone();
  const confirm = useConfirm();
  const showFailure = useShowFailure();
  const leave = useWhileHere(goBack);
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const [editing, setEditing] = useState(false);
  const [paying, setPaying] = useState<Debt>();
  const query = useBusiness('client', [clientId, limit], async (books) => {
    const all = await readClients(books);
    return { clients: all, files: await books.jobs.ofClients(all.idsOf({ id: clientId }), limit + 1) };
  });
  const clients = query.data?.clients;
  const client = clients?.of({ clientId });
  const debt = useOwed().data?.debts.find((one) => client && one.client?.id === client.id);
  const edit = journal ? () => setEditing(true) : undefined;

  async function remove() {
    if (!journal || !clients || !client) return;
    const message =
      'You won’t be offered this client again. Its jobs, what it owes and what it paid all stay.';
    if (
      await confirm({ title: `Remove ${client.name}?`, message, confirmLabel: 'Remove client', risky: true })
    )
      await removeClient(journal, clients, client).then(leave, showFailure);
  }

  return (
    <Screen
      title={client?.name ?? 'Client'}
      subtitle={client?.address}
      onBack={goBack}
      actions={
        journal &&
        !client?.retired && (
          <IconButton label="Remove this client" icon="trash-outline" ink="secondary" onPress={remove} />
        )
      }
      footer={journal && debt && <Button label="Add a payment" onPress={() => setPaying(debt)} />}
    >
      <Loaded query={query}>
        {({ files }) =>
          client && (
            <>
              <ListGroup>
                {debt && (
                  <Headline label="Unpaid" cents={debt.cents}>
                    {debt.overdueCents > 0 && (
                      <Pill tone="warning" label={`${formatMoney(debt.overdueCents)} overdue`} />
                    )}
                  </Headline>
                )}
                <ValueRow label="Terms" value={termsInWords(client)} onPress={edit} />
                <ValueRow label="Pays by" value={PAYMENT_METHODS[client.method]} onPress={edit} />
              </ListGroup>
              <Section title="Jobs">
                <ListGroup>
                  {files.length === 0 && (
                    <ListRow label="None yet" detail="Name this client on a draft or an entry." />
                  )}
                  {files.slice(0, limit).map((file) => (
                    <JobRow key={file.job.id} file={file} client={client} />
                  ))}
                  {files.length > limit && <MoreRow shown={limit} onShow={setLimit} />}
                </ListGroup>
              </Section>
            </>
          )
        }
      </Loaded>
      {editing && clients && (
        <ClientSheet clients={clients} client={client} onClose={() => setEditing(false)} />
      )}
      {paying && <PaymentSheet {...paying} onClose={() => setPaying(undefined)} />}
    </Screen>
  );
}
