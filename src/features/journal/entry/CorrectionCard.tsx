import { formatMoment } from '@/core/model/display';
import type { CorrectionRecord } from '@/core/model/entry';
import { amountFacts } from '@/core/model/facts';
import type { Kept } from '@/core/model/source';
import { Banner, Card, Pill, Row, Text } from '@/design';

import { SyncPill } from '../list/SyncPill';

export function CorrectionCard({
  correction: { record, syncState, syncError },
}: {
  correction: Kept<CorrectionRecord>;
}) {
  return (
    <Card gap="sm" testID="correction">
      <Text variant="label" ink="secondary">
        {formatMoment(record.createdAt, record.utcOffsetMinutes)}
      </Text>
      <Text selectable>{record.text}</Text>
      <Row wrap gap="xs">
        {amountFacts(record.amounts ?? {}).map(({ key, label, value }) => (
          <Pill key={key} label={`${label}: ${value}`} />
        ))}
        {record.void !== undefined && <Pill label={record.void ? 'Marked void' : 'Void mark lifted'} />}
        <SyncPill state={syncState} />
      </Row>
      {!!syncError && <Banner tone="warning" message={syncError} />}
    </Card>
  );
}
