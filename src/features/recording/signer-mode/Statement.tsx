import { StyleSheet } from 'react-native';

import type { HandOver } from '@/core/rules/draft/signer-mode';
import { Card, Column, Row, SPACE, Text } from '@/design';
import { useStrings } from '@/i18n';

import { Picture } from './Picture';

/** With more, the instruction makes room for them. */
const FEW_DOCUMENTS = 3;

/** What to do, and what the signature is for. */
export function Statement({
  handOver,
  byMark,
  tight,
}: {
  handOver: HandOver;
  byMark: boolean;
  tight: boolean;
}) {
  const { signature, acts } = useStrings();
  const { role, documents } = handOver;
  const centered = !tight && documents.length <= FEW_DOCUMENTS;
  const Heading = centered ? Column : Row;
  return (
    <Column gap="sm" justify={centered ? 'center' : undefined} style={styles.statement}>
      <Heading gap="md" align="center">
        <Picture of="signature" size={centered ? 96 : 44} />
        <Text level={2} variant={centered ? 'hero' : 'heading'} centered={centered} style={styles.shrinks}>
          {byMark ? signature.markInstruction : signature.instruction}
        </Text>
      </Heading>
      <Text ink="secondary" centered={centered}>
        {role === 'signer' ? signature.covers(documents.length) : signature.records[role]}
      </Text>
      {documents.length > 0 && (
        <Card role="list" gap="sm" style={styles.documents}>
          {documents.map(({ title, actName, actType, capacities = [], alsoForSelf }, index) => (
            <Row key={index} role="listitem" align="baseline">
              <Text variant="label" ink="secondary" tabular style={styles.number}>
                {index + 1}
              </Text>
              <Row fill wrap gap="none" align="baseline" justify="space-between">
                <Text variant="strong" style={styles.title}>
                  {title}
                </Text>
                <Text variant="supporting" ink="secondary" style={styles.shrinks}>
                  {[(actType && acts[actType]) ?? actName, alsoForSelf && signature.forSelf, ...capacities]
                    .filter(Boolean)
                    .join(' · ')}
                </Text>
              </Row>
            </Row>
          ))}
        </Card>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  statement: { flexGrow: 1 },
  documents: { marginTop: SPACE.xs, padding: SPACE.md },
  number: { minWidth: SPACE.lg, textAlign: 'right' },
  title: { flexShrink: 1, minWidth: 0, marginRight: SPACE.sm },
  shrinks: { flexShrink: 1 },
});
