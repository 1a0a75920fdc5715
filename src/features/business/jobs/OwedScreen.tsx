import { useState } from 'react';

import { formatMoney } from '@/core/model/display';
import type { Debt } from '@/core/rules/business/owed';
import { ActionRow, Button, EmptyState, ListGroup, Screen, Section } from '@/design';
import { goBack } from '@/navigation/go-back';
import { useJournalIfPhone } from '@/providers/journal';

import { JobRow } from './JobRow';
import { PaymentSheet } from './PaymentSheet';
import { useOwed } from './useOwed';
import { Few, Loaded } from '../parts';

export function OwedScreen() {
  const onPhone = !!useJournalIfPhone();
  const [paying, setPaying] = useState<Debt>();
  return (
    <Screen title="Owed" onBack={goBack}>
      <Loaded query={useOwed()}>
        {({ debts, overpaid }) => (
          <>
            {debts.length + overpaid.length === 0 && (
              <EmptyState
                icon="checkmark-circle-outline"
                tone="success"
                title="Nothing is owed"
                message="A job with a client stays here until it is paid."
              />
            )}
            {debts.map((debt) => (
              <Section
                key={debt.client?.id ?? ''}
                title={debt.client?.name ?? 'No client'}
                note={formatMoney(debt.cents)}
              >
                <ListGroup>
                  <Few of={debt.files}>
                    {(file) => <JobRow key={file.job.id} file={file} client={debt.client} />}
                  </Few>
                  {onPhone && (
                    <ActionRow>
                      <Button
                        label="Add a payment"
                        icon="add"
                        variant="text"
                        onPress={() => setPaying(debt)}
                      />
                    </ActionRow>
                  )}
                </ListGroup>
              </Section>
            ))}
            {overpaid.length > 0 && (
              <Section title="Overpaid">
                <ListGroup>
                  <Few of={overpaid}>
                    {(job) => <JobRow key={job.file.job.id} {...job} detail={job.client?.name} />}
                  </Few>
                </ListGroup>
              </Section>
            )}
          </>
        )}
      </Loaded>
      {paying && <PaymentSheet {...paying} onClose={() => setPaying(undefined)} />}
    </Screen>
  );
}
