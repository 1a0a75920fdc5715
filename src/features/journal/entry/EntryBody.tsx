import { formatDate, formatHex, formatMoment } from '@/core/model/display';
import type { Amounts } from '@/core/model/entry';
import { amountFacts, entryFacts, formatAmount, formatLocation } from '@/core/model/facts';
import { actNamesOf, currentStanding } from '@/core/model/parts';
import type { JournalEntry } from '@/core/model/source';
import { syncStateOf } from '@/core/model/summary';
import { Card, Column, Facts, Pill, Row, Section } from '@/design';

import { ActList } from './ActList';
import { AfterFirstFrame } from './AfterFirstFrame';
import { CorrectionCard } from './CorrectionCard';
import { EntryNotices } from './EntryNotices';
import { PersonCard } from './PersonCard';
import { SyncPill } from '../list/SyncPill';

/** Everything in an entry, read-only. */
export function EntryBody({ entry }: { entry: JournalEntry }) {
  const { record, corrections } = entry;
  const { commission } = record;
  const standing = currentStanding(entry);
  const moment = (at?: string) => at && formatMoment(at, record.utcOffsetMinutes);

  const amounts = amountFacts(standing.amounts).map((fact) => {
    const key = fact.key as keyof Amounts;
    const original = record.amounts[key];
    if (original === standing.amounts[key]) return fact;
    return {
      ...fact,
      value: `${fact.value} (corrected from ${original === undefined ? 'none' : formatAmount(key, original)})`,
    };
  });

  return (
    <Column gap="xl">
      <Column gap="sm">
        <EntryNotices entry={entry} voided={standing.voided} />
        <Card>
          <Row wrap gap="xs">
            <Pill label="Locked" tone="accent" icon="lock-closed" />
            <SyncPill state={syncStateOf(entry)} />
            {entry.syncState !== 'synced' && <Pill label="Number pending" />}
          </Row>
          <Facts
            facts={[
              { label: 'Date and time', value: moment(record.submittedAt) },
              { label: 'Act type', value: actNamesOf(record).join(', ') },
              { label: 'GPS location', value: formatLocation(record.location) },
              { label: 'Appointment', value: moment(record.appointmentAt) },
              ...entryFacts(record),
            ]}
          />
        </Card>
      </Column>

      {corrections.length > 0 && (
        <Section title="Corrections">
          {corrections.map((correction) => (
            <CorrectionCard key={correction.record.id} correction={correction} />
          ))}
        </Section>
      )}

      {(['signers', 'witnesses'] as const).map(
        (role) =>
          record[role].length > 0 && (
            <Section key={role} title={role === 'signers' ? 'Signers' : 'Credible witnesses'}>
              {record[role].map((person) => {
                const card = <PersonCard key={person.id} person={person} record={record} />;
                return person === record.signers[0] ? (
                  card
                ) : (
                  <AfterFirstFrame key={person.id}>{card}</AfterFirstFrame>
                );
              })}
            </Section>
          ),
      )}

      <AfterFirstFrame>
        {record.documents.length > 0 && <ActList record={record} seq={entry.seq} />}

        {amounts.length > 0 && (
          <Section title="Fees, mileage and stamps">
            <Card>
              <Facts facts={amounts} />
            </Card>
          </Section>
        )}

        <Section title="Record">
          <Card>
            <Facts
              facts={[
                { label: 'Notary', value: commission.fullName },
                { label: 'State', value: commission.state },
                { label: 'Commission number', value: commission.commissionNo },
                {
                  label: 'Commission expires',
                  value: commission.commissionExpiry && formatDate(commission.commissionExpiry),
                },
                { label: 'Received by Sealbook', value: moment(entry.receivedAt) },
                { label: 'Hash (SHA-256)', value: formatHex(entry.hash) },
              ]}
            />
          </Card>
        </Section>
      </AfterFirstFrame>
    </Column>
  );
}
