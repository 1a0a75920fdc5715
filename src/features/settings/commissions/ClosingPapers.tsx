import { router } from 'expo-router';
import { useState } from 'react';

import { DeliverSheet } from '@/components/tasks/DeliverSheet';
import { closeCommission } from '@/core/account/commissions';
import { statesOf, type Closing } from '@/core/model/commissions';
import { formatDate } from '@/core/model/display';
import { closingStatement } from '@/core/output/print/closing-statement';
import { verifyAddress } from '@/core/output/verify/wording';
import { leavingDuty } from '@/core/rules/closing';
import { stateName } from '@/core/rules/commission';
import { Banner, Button, ListGroup, ListRow, Screen, Section } from '@/design';
import { StillRestoring, useRestoring } from '@/features/journal/list/StillRestoring';
import { JournalPrintSheet } from '@/features/journal/print/JournalPrintSheet';
import { goBack } from '@/navigation/go-back';
import { useWhileHere } from '@/navigation/useWhileHere';
import { useCommissions } from '@/providers/commissions';
import { useJournal, useSyncStatus } from '@/providers/journal';
import { useServices } from '@/providers/services';
import { useShowFailure } from '@/providers/useShowFailure';

import type { AboutCommission } from './route-commission';
import { OfficialPageRow } from '../states/StateSummary';

export function ClosingPapers({ commission, closed }: AboutCommission & { closed: Closing }) {
  const { id, state } = commission;
  const journal = useJournal();
  const { build } = useServices();
  const showFailure = useShowFailure();
  const leave = useWhileHere(goBack);
  const restoring = useRestoring();
  const cutOff = useSyncStatus(({ online, error }) => !online || !!error);
  const inOneState = statesOf(useCommissions()).length === 1;
  const [paper, setPaper] = useState<'statement' | 'journal'>();
  const name = stateName(commission);

  return (
    <Screen narrow title="Commission closed" subtitle={`${name} · ${formatDate(closed.on)}`} onBack={goBack}>
      <ListGroup>
        <ListRow
          strong
          icon="library-outline"
          label={`What ${name} asks`}
          detail={leavingDuty(state, closed.on)}
        />
        <OfficialPageRow code={state} detail="For the rules on your stamp, paper books and giving notice" />
      </ListGroup>
      {restoring ? (
        <StillRestoring />
      ) : (
        <Section title="Keep these together">
          {cutOff && (
            <Banner
              tone="warning"
              message="This phone can’t sync now, so these may lack entries from another phone of yours."
            />
          )}
          <ListGroup>
            <ListRow
              icon="create-outline"
              label="Closing statement"
              detail="One page to sign"
              onPress={() => setPaper('statement')}
            />
            <ListRow
              icon="book-outline"
              label="The journal as a PDF"
              detail={`All your ${name} entries`}
              onPress={() => setPaper('journal')}
            />
            <ListRow
              icon="archive-outline"
              label="The archive"
              detail={`It proves that nothing was changed.${inOneState ? '' : ' It holds your entries from other states too.'}`}
              onPress={() => router.navigate('/settings/archive')}
            />
          </ListGroup>
        </Section>
      )}
      <Button
        label="Reopen this commission"
        variant="text"
        onPress={() => closeCommission(journal, id).then(leave, showFailure)}
      />

      {paper === 'statement' && (
        <DeliverSheet
          printable
          title="Closing statement"
          message="It gives your last day, your first and last entries, and the journal’s receipt code. It names no signer."
          make={() => closingStatement(journal, commission, verifyAddress(build.viewerUrl))}
          onClose={() => setPaper(undefined)}
        />
      )}
      {paper === 'journal' && (
        <JournalPrintSheet
          filter={inOneState ? {} : { commission: state }}
          onClose={() => setPaper(undefined)}
        />
      )}
    </Screen>
  );
}
