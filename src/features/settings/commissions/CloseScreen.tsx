import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { DateField } from '@/components/fields/DateField';
import { Form } from '@/components/fields/Form';
import { useSubmission } from '@/components/fields/useSubmission';
import { closeCommission } from '@/core/account/commissions';
import { CLOSING_REASONS, type Closing } from '@/core/model/commissions';
import { formatCount, formatDate } from '@/core/model/display';
import { leavingDuty, parseLastDay } from '@/core/rules/closing';
import { stateName } from '@/core/rules/commission';
import { commissionOfDraft } from '@/core/rules/draft/commission';
import { isSigned } from '@/core/rules/draft/signer-mode';
import { toTypedDate } from '@/core/rules/typing/date';
import { Banner, ChoiceRow, ListGroup, ListRow, Screen, Text } from '@/design';
import { goBack } from '@/navigation/go-back';
import { useCommissions } from '@/providers/commissions';
import { useJournal } from '@/providers/journal';
import { useToday } from '@/providers/useNow';

import { ClosingPapers } from './ClosingPapers';
import { forCommission, type AboutCommission } from './route-commission';

export const CloseScreen = forCommission(({ commission }) =>
  commission.closed ? (
    <ClosingPapers commission={commission} closed={commission.closed} />
  ) : (
    <CloseForm commission={commission} />
  ),
);

function CloseForm({ commission }: AboutCommission) {
  const { id, state, commissionExpiry } = commission;
  const journal = useJournal();
  const held = useCommissions();
  const today = useToday();
  const hasRunOut = !!commissionExpiry && commissionExpiry < today;
  const [typed, setTyped] = useState(toTypedDate(hasRunOut ? commissionExpiry : today));
  const [reason, setReason] = useState<Closing['reason'] | undefined>(hasRunOut ? 'expired' : undefined);
  const [tried, setTried] = useState(false);
  const { value: on, error } = parseLastDay(typed, commission, today);
  const { data: drafts = [] } = useQuery({ queryKey: ['drafts'], queryFn: () => journal.drafts.list() });
  const signed = drafts.filter(
    (draft) => isSigned(draft) && commissionOfDraft(held, draft)?.state === state,
  ).length;
  const { data: newest } = useQuery({
    queryKey: ['entries', 'newest', state],
    queryFn: () => journal.summaries({ commission: state }, { order: 'newest', limit: 1 }),
    select: ({ items }) => items[0],
  });
  const submission = useSubmission(async () => {
    setTried(true);
    if (on && reason) await closeCommission(journal, id, { on, reason });
  });

  return (
    <Screen
      narrow
      title="Close commission"
      subtitle={`${stateName(commission)} · Step 1 of 2`}
      onBack={goBack}
    >
      {signed > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(signed, 'signed entry is', 'signed entries are')} not submitted`}
          message="A draft is not in the journal that you hand over."
          action={{ label: 'Open Drafts', onPress: () => router.dismissTo('/drafts') }}
        />
      )}
      <Text ink="secondary">
        Its entries stay in your journal, and its expiration warnings stop. Next you get a closing statement
        and the journal as a PDF. Sealbook does not tell the state for you.
      </Text>
      <Form submitLabel="Close commission" submission={submission}>
        <ListGroup>
          <ChoiceRow<Closing['reason']>
            required
            label="Reason"
            options={CLOSING_REASONS}
            value={reason}
            error={tried && !reason ? 'Choose why it ended.' : undefined}
            onChange={setReason}
          />
          <DateField
            row
            required
            label="Last day in office"
            value={typed}
            error={tried ? error : undefined}
            onChangeText={setTyped}
          />
        </ListGroup>
        {on && newest && newest.localDate > on && (
          <Banner
            tone="warning"
            message={`Check this day. Entry ${newest.seq} is dated later, ${formatDate(newest.localDate)}.`}
          />
        )}
        {on && (
          <ListGroup>
            <ListRow
              icon="library-outline"
              label={`What ${stateName(commission)} asks`}
              detail={leavingDuty(state, on)}
            />
          </ListGroup>
        )}
      </Form>
    </Screen>
  );
}
