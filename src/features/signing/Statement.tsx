import { StyleSheet } from 'react-native';

import { Card, Row, SPACE, Text } from '@/design';

import type { HandOver } from './hand-over';

/** What the signature is for. */
export function Statement({ role, documents }: Pick<HandOver, 'role' | 'documents'>) {
  if (role === 'witness') {
    return (
      <Text ink="secondary">
        You are signing the notary’s journal as a credible witness. Your signature records that you vouched
        for the signer’s identity. It does not make you a party to their documents.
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
            <Text style={styles.title}>{title}</Text>
            <Text variant="supporting" ink="secondary" style={styles.act}>
              {actName}
            </Text>
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  documents: { padding: SPACE.md },
  number: { minWidth: SPACE.lg, textAlign: 'right' },
  title: { flex: 1, fontWeight: '600' },
  act: { maxWidth: '42%', textAlign: 'right' },
});
