import { useState } from 'react';

import type { Findings } from '@/core/output/verify/findings';
import {
  describeGap,
  factsOf,
  receiptFacts,
  WHAT_IT_CANNOT_PROVE,
  WHY_CLOCKS_DIFFER,
} from '@/core/output/verify/wording';
import { Button, Card, Column, Facts, Section, Text } from '@/design';
import { useServices } from '@/providers/services';

const GAPS_AT_FIRST = 5;
const MORE_GAPS = 100;

export function FindingsReport({ findings }: { findings: Findings }) {
  const { clock } = useServices();
  const { clockGaps } = findings;
  const [gapsShown, setGapsShown] = useState(GAPS_AT_FIRST);
  return (
    <Column gap="xl">
      <Card>
        <Facts facts={factsOf(findings)} />
      </Card>
      {clockGaps.length > 0 && (
        <Section title={`Large gaps in time (${clockGaps.length})`}>
          <Card gap="sm">
            <Text variant="supporting" ink="secondary">
              {WHY_CLOCKS_DIFFER}
            </Text>
            {clockGaps.slice(0, gapsShown).map((gap, index) => (
              <Text key={index}>{describeGap(gap)}</Text>
            ))}
            {clockGaps.length > gapsShown && (
              <Button label="Show more" variant="text" onPress={() => setGapsShown(gapsShown + MORE_GAPS)} />
            )}
          </Card>
        </Section>
      )}
      <Section title="Receipt">
        <Card>
          <Facts facts={receiptFacts(findings, clock)} />
          <Text variant="supporting" ink="secondary">
            {WHAT_IT_CANNOT_PROVE}
          </Text>
        </Card>
      </Section>
    </Column>
  );
}
