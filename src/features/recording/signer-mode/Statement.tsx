import { StyleSheet } from 'react-native';

import type { HandOver } from '@/core/rules/draft/signer-mode';
import { Card, Row, SPACE, Text } from '@/design';

/** What the signature is for. */
export function Statement({ role, documents }: HandOver) {
  if (role === 'witness') {
    return (
      <Text ink="secondary">
        Your signature in the notary’s journal records that you vouched for the signer’s identity. It does not
        make you a party to their documents.
      </Text>
    );
  }
  if (documents.length === 0) return <Text ink="secondary">You are signing the notary’s journal.</Text>;

  const covered = documents.length === 1 ? 'this document' : `these ${documents.length} documents`;
  return (
    <>
      <Text ink="secondary">Sign the notary’s journal once for {covered}.</Text>
      <Card role="list" gap="sm" style={styles.documents}>
        {documents.map(({ title, actName }, index) => (
          <Row key={index} role="listitem" align="baseline">
            <Text variant="label" ink="secondary" tabular style={styles.number}>
              {index + 1}
            </Text>
            <Row fill wrap gap="none" align="baseline" justify="space-between">
              <Text style={styles.title}>{title}</Text>
              <Text variant="supporting" ink="secondary" style={styles.act}>
                {actName}
              </Text>
            </Row>
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  documents: { padding: SPACE.md },
  number: { minWidth: SPACE.lg, textAlign: 'right' },
  title: { flexShrink: 1, minWidth: 0, marginRight: SPACE.sm, fontWeight: '600' },
  act: { flexShrink: 1 },
});
