import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { explain } from '@/core/errors';
import { formatDate } from '@/core/model/display';
import { phrases } from '@/core/model/lines';
import { barToLetter } from '@/core/output/requests/no-entry';
import { stateName } from '@/core/rules/commission';
import {
  answerDetails,
  periodOf,
  REQUEST,
  REQUEST_KINDS,
  type Answer,
  type CopyRequest,
} from '@/core/rules/requests/request';
import { deadlineInWords, dueOn, feeInWords } from '@/core/rules/requests/terms';
import { dutiesOf } from '@/core/rules/states';
import { sentences } from '@/core/rules/states/wording';
import {
  Button,
  EmptyState,
  FailedState,
  HeaderMenu,
  ListGroup,
  ListRow,
  Screen,
  Section,
  Skeleton,
  Text,
  useConfirm,
  ValueRow,
} from '@/design';
import { goBack } from '@/navigation/go-back';
import { useWhileHere } from '@/navigation/useWhileHere';
import { useItem } from '@/providers/items';
import { useJournal, useSyncStatus } from '@/providers/journal';
import { useServices } from '@/providers/services';
import { useShowFailure } from '@/providers/useShowFailure';

import { AnswerSheet } from './AnswerSheet';
import { LetterSheet } from './LetterSheet';
import { LoggedCopySheet } from './LoggedCopySheet';
import { RequestForm } from './RequestForm';
import { StandingPill } from './standing';

export function RequestScreen() {
  const { data, error, refetch } = useItem(REQUEST, useLocalSearchParams<{ id: string }>().id);
  const leave = useWhileHere(goBack);
  if (data) return <RequestView request={data} onDeleted={leave} />;
  return (
    <Screen title="Request" onBack={goBack}>
      {error && (
        <FailedState title="It didn’t load" message={explain(error)} onRetry={() => void refetch()} />
      )}
      {data === null && (
        <EmptyState icon="search" title="No such request" message="It may have been deleted." />
      )}
      {data === undefined && !error && <Skeleton />}
    </Screen>
  );
}

const valueRows = (values: Record<string, string | undefined>) =>
  Object.entries(values).map(
    ([label, value]) => !!value && <ValueRow key={label} label={label} value={value} />,
  );

function RequestView({ request, onDeleted }: { request: CopyRequest; onDeleted(): void }) {
  const { items } = useJournal();
  const { cryptography } = useServices();
  const confirm = useConfirm();
  const showFailure = useShowFailure();
  const bar = useSyncStatus((status) => barToLetter(request, status));
  const [sheet, setSheet] = useState<'edit' | 'copy' | 'letter' | Answer>();
  const close = () => setSheet(undefined);
  const mayRemove = (title: string, confirmLabel: string) =>
    confirm({ title, message: 'Your log will no longer show it, on any device.', confirmLabel, risky: true });

  async function deleteRequest() {
    if (await mayRemove('Delete this request and its answers?', 'Delete'))
      await items.remove(REQUEST, [request.id]).then(onDeleted, showFailure);
  }
  async function removeAnswer({ id }: Answer) {
    const answers = request.answers.filter((other) => other.id !== id);
    if (await mayRemove('Remove this answer?', 'Remove'))
      await items.save(REQUEST, { ...request, answers }, request).then(close, showFailure);
  }

  const menu = (
    <HeaderMenu
      items={[
        { label: 'Edit', icon: 'create-outline', onPress: () => setSheet('edit') },
        { label: 'Delete', icon: 'trash-outline', tone: 'danger', onPress: () => void deleteRequest() },
      ]}
    />
  );
  return (
    <Screen
      title={request.requester}
      subtitle={REQUEST_KINDS[request.kind]}
      onBack={goBack}
      actions={menu}
      footer={<Button label="Make a certified copy" icon="ribbon-outline" onPress={() => setSheet('copy')} />}
    >
      <Terms request={request} onEdit={() => setSheet('edit')} />
      <Section title="What they asked for">
        <ListGroup>
          {valueRows({
            Signer: request.signer,
            Document: request.document,
            When: periodOf(request),
            Received: formatDate(request.receivedOn),
            'Case number': request.reference,
            'Reply to': request.contact,
            Notes: request.notes,
          })}
        </ListGroup>
      </Section>
      <Section title="Your answer">
        {request.answers.length > 0 && (
          <ListGroup>
            {request.answers.map((answer) => (
              <ListRow
                key={answer.id}
                strong
                icon={answer.givenOn ? 'checkmark' : 'time-outline'}
                tone={answer.givenOn ? 'success' : 'warning'}
                label={answer.what}
                detail={phrases(
                  answer.givenOn ? `Given ${formatDate(answer.givenOn)}` : 'Not given yet',
                  answerDetails(answer),
                ).join(' · ')}
                onPress={() => setSheet(answer)}
              />
            ))}
          </ListGroup>
        )}
        <ListGroup>
          <ListRow
            icon="mail-outline"
            tone={bar ? 'neutral' : undefined}
            label="Write that there is no such entry"
            detail={bar}
            onPress={bar ? undefined : () => setSheet('letter')}
          />
          <ListRow
            icon="create-outline"
            label="Log another answer"
            onPress={() => setSheet({ id: cryptography.randomId(), what: '' })}
          />
        </ListGroup>
      </Section>

      {sheet === 'edit' && <RequestForm request={request} onSaved={close} onClose={close} />}
      {sheet === 'copy' && <LoggedCopySheet request={request} onClose={close} />}
      {sheet === 'letter' && !bar && <LetterSheet request={request} onClose={close} />}
      {typeof sheet === 'object' && (
        <AnswerSheet
          answer={sheet}
          request={request}
          onGiven={close}
          onClose={close}
          onRemove={sheet.what ? () => void removeAnswer(sheet) : undefined}
        />
      )}
    </Screen>
  );
}

function Terms({ request, onEdit }: { request: CopyRequest; onEdit(): void }) {
  const { kind, state } = request;
  const due = dueOn(request);
  const { who, note, within } = dutiesOf(state).copies ?? {};
  const lacksDate = !due && (kind === 'subpoena' || !!within);
  const advice = kind === 'request' && sentences(who, note);
  return (
    <Section title={stateName(request)} aside={<StandingPill request={request} />}>
      <ListGroup>
        <ValueRow
          label="Deadline"
          value={due && formatDate(due)}
          placeholder={lacksDate ? 'Add the date' : 'None known'}
          hint={deadlineInWords(request)}
          onPress={lacksDate ? onEdit : undefined}
        />
        <ValueRow label="Fee for a copy" value={feeInWords(state)} placeholder="None known" />
      </ListGroup>
      {!!advice && (
        <Text variant="supporting" ink="secondary">
          {advice}
        </Text>
      )}
    </Section>
  );
}
