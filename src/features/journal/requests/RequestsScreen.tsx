import { useState } from 'react';

import { explain } from '@/core/errors';
import { groupBy } from '@/core/lists';
import { commissionIn } from '@/core/model/commissions';
import { formatCount, formatDate } from '@/core/model/display';
import { phrases } from '@/core/model/lines';
import { newRequest } from '@/core/rules/requests/form';
import { answeredOn, REQUEST, type CopyRequest } from '@/core/rules/requests/request';
import {
  Banner,
  Button,
  EmptyState,
  FailedState,
  ListGroup,
  ListRow,
  Screen,
  Section,
  Skeleton,
} from '@/design';
import { goBack } from '@/navigation/go-back';
import { useWhileHere } from '@/navigation/useWhileHere';
import { useCommissions } from '@/providers/commissions';
import { useItems } from '@/providers/items';
import { useServices } from '@/providers/services';
import { useToday } from '@/providers/useNow';

import { RequestForm } from './RequestForm';
import { openRequest, StandingPill } from './standing';

export function RequestsScreen() {
  const { cryptography } = useServices();
  const state = commissionIn(useCommissions())?.state ?? '';
  const today = useToday();
  const { data, error, refetch } = useItems(REQUEST, { descending: true });
  const [adding, setAdding] = useState<CopyRequest>();
  const openSaved = useWhileHere(openRequest);
  const groups = groupBy(data?.items ?? [], (request) => (answeredOn(request) ? 'Answered' : 'To answer'));
  const add = () => setAdding(newRequest(cryptography.randomId(), state, today));

  return (
    <Screen title="Requests" onBack={goBack} footer={<Button label="New request" icon="add" onPress={add} />}>
      {error && (
        <FailedState
          title="The requests didn’t load"
          message={explain(error)}
          onRetry={() => void refetch()}
        />
      )}
      {!data && !error && <Skeleton />}
      {!!data?.unread && (
        <Banner
          tone="warning"
          message={`Update Sealbook to read ${formatCount(data.unread, 'more request')}.`}
        />
      )}
      {data?.items.length === 0 && (
        <EmptyState
          icon="file-tray-outline"
          title="No requests yet"
          message="When someone asks for an entry, or a subpoena comes, note it here. Sealbook shows the deadline, makes the copy and keeps the log."
        />
      )}
      {[...groups].map(([title, requests]) => (
        <Section key={title} title={title}>
          <ListGroup>
            {requests.map((request) => (
              <ListRow
                key={request.id}
                strong
                label={request.requester}
                detail={phrases(
                  request.kind === 'subpoena' && 'Subpoena',
                  formatDate(request.receivedOn),
                  request.signer,
                ).join(' · ')}
                status={!answeredOn(request) && <StandingPill request={request} />}
                onPress={() => openRequest(request.id)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
      {adding && <RequestForm request={adding} onClose={() => setAdding(undefined)} onSaved={openSaved} />}
    </Screen>
  );
}
