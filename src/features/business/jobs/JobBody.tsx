import { useState, type ReactNode } from 'react';

import { JobTermsSheet } from '@/components/jobs/JobTermsSheet';
import { sum } from '@/core/lists';
import { CHARGE_KINDS, JOB, type Client } from '@/core/model/business';
import { formatDate, formatMiles, formatMoney } from '@/core/model/display';
import type { JobFile, Work } from '@/core/model/jobs';
import { paymentInWords } from '@/core/output/business/bill';
import {
  centsIn,
  chargedFor,
  countedPayments,
  dateOf,
  dueDateOf,
  feesIn,
  isBilled,
  notarialIn,
  owedCents,
  statusOf,
} from '@/core/rules/business/balance';
import { ActionRow, Banner, Button, ListGroup, ListRow, Pill, Section, ValueRow } from '@/design';
import { openEntry } from '@/navigation/open-entry';
import { useJournalIfPhone } from '@/providers/journal';
import { useToday } from '@/providers/useNow';

import { ChargeSheet } from './ChargeSheet';
import { TONES } from './JobRow';
import { EditPaymentSheet, PaymentSheet } from './PaymentSheet';
import { TripRow, TripSheet } from '../log/TripSheet';
import { AmountRow, Headline, joined } from '../parts';

function EntryFees({ entry }: { entry: Work }) {
  const fees = feesIn([entry]);
  const [all, notarial] = [centsIn(fees), notarialIn(fees)];
  const parts = [
    notarial > 0 && `${formatMoney(notarial)} notarial`,
    all > notarial && `${formatMoney(all - notarial)} other`,
  ];
  return (
    <AmountRow
      label={`Entry ${entry.seq}`}
      detail={entry.voided ? 'Void' : joined(entry.declined && 'Declined', ...parts)}
      amount={formatMoney(all)}
      onPress={() => openEntry(entry.id)}
    />
  );
}

export function JobBody({ file, client }: { file: JobFile; client?: Client }) {
  const journal = useJournalIfPhone();
  const [sheet, setSheet] = useState<ReactNode>();
  const { state, words } = statusOf(file, client, useToday());
  const { job, entries, charges, payments, trips } = file;
  const owed = owedCents(file);
  const recordedTenths = sum(entries.map(({ days }) => days[0]?.amounts.mileageTenths ?? 0));

  const onClose = () => setSheet(undefined);
  const opens = (next: ReactNode) => (journal ? () => setSheet(next) : undefined);
  const adds = (label: string, next: ReactNode) =>
    journal && (
      <ActionRow>
        <Button label={label} icon="add" variant="text" onPress={opens(next)} />
      </ActionRow>
    );
  const editTerms = opens(
    <JobTermsSheet
      terms={job}
      onSave={async (terms) => journal?.items.save(JOB, { ...job, ...terms }, job)}
      onClose={onClose}
    />,
  );

  return (
    <>
      {entries.filter(({ voided }) => !voided).length > 1 && (
        <Banner
          tone="warning"
          message="This job was entered more than once, and each entry’s fee counts. Void the one that is too many."
        />
      )}
      {state === 'overpaid' && (
        <Banner message="More was paid than was charged. Add a refund if you gave it back, or a charge if it is yours to keep. If it was for another job, delete it here and add it there." />
      )}
      <ListGroup>
        <Headline label={owed > 0 ? 'Unpaid' : 'Charged'} cents={owed > 0 ? owed : centsIn(chargedFor(file))}>
          {state !== 'due' && <Pill tone={TONES[state]} label={words} />}
        </Headline>
        <ValueRow
          label="Client"
          value={client?.name}
          placeholder={journal ? 'Bill a client' : 'None'}
          onPress={editTerms}
        />
        {owed > 0 && <ValueRow label="Due" value={formatDate(dueDateOf(file, client))} onPress={editTerms} />}
        {!!job.notes && <ListRow label="Notes" detail={job.notes} onPress={editTerms} />}
      </ListGroup>

      <Section title="Fees" note={formatMoney(centsIn(chargedFor(file)))}>
        <ListGroup>
          {entries.map((entry) => (
            <EntryFees key={entry.id} entry={entry} />
          ))}
          {charges.map((charge) => (
            <AmountRow
              key={charge.id}
              label={CHARGE_KINDS[charge.kind]}
              detail={joined(formatDate(charge.date), charge.note)}
              amount={formatMoney(charge.cents)}
              onPress={opens(<ChargeSheet {...{ job, charge, onClose }} />)}
            />
          ))}
          {adds('Add a charge', <ChargeSheet job={job} onClose={onClose} />)}
        </ListGroup>
      </Section>

      {isBilled(file) && (payments.length > 0 || (journal && owed > 0)) && (
        <Section title="Payments">
          <ListGroup>
            {countedPayments(file).map(({ payment, date, cents }) => (
              <AmountRow
                key={payment.id}
                label={paymentInWords(payment)}
                detail={joined(
                  formatDate(date),
                  cents < payment.cents &&
                    `${formatMoney(payment.cents - cents)} was noted twice, and counts once`,
                )}
                amount={formatMoney(cents)}
                onPress={opens(<EditPaymentSheet payment={payment} onClose={onClose} />)}
              />
            ))}
            {owed !== 0 &&
              adds(
                owed > 0 ? 'Add a payment' : 'Add a refund',
                <PaymentSheet files={[file]} client={client} onClose={onClose} />,
              )}
          </ListGroup>
        </Section>
      )}

      {(journal || recordedTenths > 0 || trips.length > 0) && (
        <Section title="Miles">
          <ListGroup>
            {recordedTenths > 0 && (
              <AmountRow label="In the entry" amount={`${formatMiles(recordedTenths)} mi`} />
            )}
            {trips.map((trip) => (
              <TripRow
                key={trip.id}
                trip={trip}
                onPress={opens(<TripSheet trip={trip} onClose={onClose} />)}
              />
            ))}
            {adds(
              'Add miles',
              <TripSheet
                job={job}
                usual={{
                  date: dateOf(file),
                  purpose: job.noEntry ? 'canceled' : recordedTenths ? 'home' : 'signing',
                }}
                onClose={onClose}
              />,
            )}
          </ListGroup>
        </Section>
      )}
      {sheet}
    </>
  );
}
