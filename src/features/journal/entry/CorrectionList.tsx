import { changesBy, type Change } from '@/core/model/changes';
import { revisionsOf } from '@/core/model/corrected';
import { formatMoment } from '@/core/model/display';
import type { JournalEntry } from '@/core/model/source';
import { Banner, Column, ListGroup, Pill, Row, Section, Text } from '@/design';

import { Detail, TextRow } from './rows';
import { SyncPill } from '../list/SyncPill';

export const ChangeShown = ({ label, of, from, to = 'None' }: Change) => (
  <Column gap="none">
    <Detail>{of ? `${label} · ${of}` : label}</Detail>
    <Text selectable ink="secondary">
      <Text>{to}</Text>
      {from ? ` (was ${from})` : ' (added)'}
    </Text>
  </Column>
);

export function CorrectionList({ entry }: { entry: JournalEntry }) {
  return (
    <Section title="Corrections">
      <ListGroup>
        {revisionsOf(entry).map(({ record, syncState, syncError, ...revision }) => (
          <TextRow key={record.id} testID="correction">
            <Column gap="sm">
              <Text selectable>{record.text}</Text>
              {changesBy(entry.seq, record, revision).map((change, at) => (
                <ChangeShown key={at} {...change} />
              ))}
              <Row wrap gap="sm">
                <Detail>{formatMoment(record.createdAt, record.utcOffsetMinutes, record.timeZone)}</Detail>
                {record.void !== undefined && (
                  <Pill label={record.void ? 'Marked void' : 'Void mark lifted'} />
                )}
                <SyncPill state={syncState} />
              </Row>
              {!!syncError && <Banner tone="warning" message={syncError} />}
            </Column>
          </TextRow>
        ))}
      </ListGroup>
    </Section>
  );
}
