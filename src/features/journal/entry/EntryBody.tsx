import { useDeferredValue, useMemo, type ReactNode } from 'react';

import { currentRecord } from '@/core/model/corrected';
import { formatHex } from '@/core/model/display';
import type { EntryRecord, Person } from '@/core/model/entry';
import { amountFacts, entryFacts, formatLocation, withOriginals, type Fact } from '@/core/model/facts';
import { formatOccasion, occasionOf, recordedOn } from '@/core/model/occasion';
import { actNamesOf } from '@/core/model/parts';
import type { JournalEntry } from '@/core/model/source';
import { syncStateOf } from '@/core/model/summary';
import { MODES } from '@/core/model/vocabulary';
import { commissionDetails } from '@/core/output/print/commission';
import { Column, ListGroup, Pill, Row, Section, Text, ValueRow } from '@/design';

import { ActList } from './ActList';
import { CorrectionList } from './CorrectionList';
import { EntryNotices } from './EntryNotices';
import { JobLink } from './JobLink';
import { PersonGroup } from './PersonGroup';
import { Detail, FactRows, TextRow } from './rows';
import { SyncPill } from '../list/SyncPill';

/** A late entry's reason is in its notice. */
const detailsOf = (record: EntryRecord) => entryFacts(record).filter(({ key }) => key !== 'lateReason');

const leads = ({ key, value }: Fact) =>
  ['place', 'platform', 'recording'].includes(key) || (key === 'mode' && value !== MODES.in_person);

/** Everything in an entry, read-only. A corrected value shows what is right, and then what was first written. */
export function EntryBody({ entry }: { entry: JournalEntry }) {
  const { record: original, seq, corrections, receivedAt } = entry;
  const record = useMemo(() => currentRecord(entry), [entry]);
  const [occasion, recorded] = [occasionOf(record), recordedOn(record)];
  const [gps, recordedGps] = [formatLocation(occasion.location), formatLocation(recorded.location)];
  const details = withOriginals(detailsOf(record), detailsOf(original));
  const amounts = withOriginals(amountFacts(record.amounts), amountFacts(original.amounts));
  const groupOf = (person: Person) => <PersonGroup key={person.id} {...{ person, record, original }} />;

  return (
    <Column gap="lg" testID="entry">
      <Column gap="sm">
        <Row wrap gap="xs">
          <Pill label="Locked" tone="accent" icon="lock-closed" />
          <SyncPill state={syncStateOf(entry)} />
          {entry.syncState !== 'synced' && <Pill label="Number pending" />}
        </Row>
        <EntryNotices entry={entry} record={record} />
        <ListGroup testID="summary">
          <ValueRow label="Act" value={actNamesOf(record).join(', ')} />
          <ValueRow
            label="Date and time"
            value={formatOccasion(occasion)}
            hint={record.performed && `Recorded ${formatOccasion(recorded)}`}
          />
          <FactRows facts={details.filter(leads)} />
        </ListGroup>
      </Column>

      {corrections.length > 0 && <CorrectionList entry={entry} />}

      <Section title={record.signers.length > 1 ? 'Signers' : 'Signer'}>
        {record.signers.slice(0, 1).map(groupOf)}
        <AfterFirstFrame>{record.signers.slice(1).map(groupOf)}</AfterFirstFrame>
      </Section>

      <AfterFirstFrame>
        {record.witnesses.length > 0 && (
          <Section title="Other people">{record.witnesses.map(groupOf)}</Section>
        )}
        {record.documents.length > 0 && <ActList {...{ seq, record, original }} />}

        {amounts.length > 0 && (
          <Section title="Fees, mileage and stamps">
            <ListGroup testID="amounts">
              <FactRows facts={amounts} />
            </ListGroup>
          </Section>
        )}

        <JobLink id={record.draftId} />

        <Section title="Details">
          <ListGroup>
            <FactRows
              facts={[
                ...details.filter((fact) => !leads(fact)),
                {
                  label: 'Appointment',
                  value: record.appointmentAt && formatOccasion(occasion, record.appointmentAt),
                },
                { label: 'GPS location', value: gps },
              ]}
            />
          </ListGroup>
        </Section>

        <Section title="Record">
          <ListGroup>
            <TextRow>
              <Text selectable>{record.commission.fullName}</Text>
              <Detail>{commissionDetails(record.commission)}</Detail>
            </TextRow>
            <FactRows
              facts={[
                { label: 'GPS when recorded', value: recordedGps !== gps && recordedGps },
                { label: 'Received by Sealbook', value: receivedAt && formatOccasion(recorded, receivedAt) },
              ]}
            />
            <TextRow>
              <Text>Hash (SHA-256)</Text>
              <Detail>{formatHex(entry.hash)}</Detail>
            </TextRow>
          </ListGroup>
        </Section>
      </AfterFirstFrame>
    </Column>
  );
}

/** For what starts out of view, so that the screen appears without waiting for it. */
function AfterFirstFrame({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}
