import { useState } from 'react';

import { termsInWords } from '@/components/jobs/ClientRow';
import { ClientSheet } from '@/components/jobs/ClientSheet';
import { formatMoney } from '@/core/model/display';
import { readClients } from '@/core/rules/business/books';
import { Avatar, Button, EmptyState, ListGroup, ListRow, Pill, Screen } from '@/design';
import { goBack } from '@/navigation/go-back';
import { openClient } from '@/navigation/open-job';
import { useJournalIfPhone } from '@/providers/journal';

import { useOwed } from '../jobs/useOwed';
import { Few, Loaded } from '../parts';
import { useBusiness } from '../useBusiness';

export function ClientsScreen() {
  const clients = useBusiness('clients', 'all', readClients);
  const owed = useOwed();
  const debts = new Map(owed.data?.debts.map((debt) => [debt.client?.id, debt]));
  const [adding, setAdding] = useState(false);
  const listed = clients.data?.all.filter(({ id, retired }) => !retired || debts.has(id)) ?? [];
  return (
    <Screen
      title="Clients"
      onBack={goBack}
      footer={useJournalIfPhone() && <Button label="New client" onPress={() => setAdding(true)} />}
    >
      {/* Until the debts are known, each client would seem to owe nothing. */}
      <Loaded<unknown> query={owed.data ? clients : owed}>
        {() =>
          listed.length === 0 ? (
            <EmptyState
              icon="business-outline"
              title="No clients yet"
              message="A client is whoever pays you later, such as a signing service or a title company."
            />
          ) : (
            <ListGroup>
              <Few of={listed} first={100}>
                {(client) => {
                  const debt = debts.get(client.id);
                  return (
                    <ListRow
                      key={client.id}
                      strong
                      leading={<Avatar name={client.name} />}
                      label={client.name}
                      detail={debt ? `Owes ${formatMoney(debt.cents)}` : termsInWords(client)}
                      status={!!debt?.overdueCents && <Pill tone="warning" label="Overdue" />}
                      onPress={() => openClient(client.id)}
                    />
                  );
                }}
              </Few>
            </ListGroup>
          )
        }
      </Loaded>
      {adding && clients.data && <ClientSheet clients={clients.data} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
