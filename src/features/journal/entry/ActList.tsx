import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';

import { StoredImage } from '@/components/images/StoredImage';
import { formatCount, formatDate, formatMoney } from '@/core/model/display';
import type { EntryRecord } from '@/core/model/entry';
import { actFacts, documentFacts } from '@/core/model/facts';
import { actName, actsOf, fullName, type Act } from '@/core/model/parts';
import { DOCUMENT_KINDS } from '@/core/model/vocabulary';
import { Button, Column, ListGroup, Row, Section, SIZE, SPACE, Text } from '@/design';

/** An entry can hold 4,000 acts. */
const ACTS_AT_A_TIME = 60;
const SIGNATURE_WIDTH = 76;

export const ActList = memo(function ActList({ record, seq }: { record: EntryRecord; seq: number }) {
  const [wanted, setWanted] = useState(ACTS_AT_A_TIME);
  const shown = useDeferredValue(wanted);
  const acts = actsOf(record);
  return (
    <Section title={record.declinedReason ? 'Acts requested' : formatCount(acts.length, 'act')}>
      <ListGroup>
        {acts.slice(0, shown).map((act) => (
          <ActRow key={act.line} act={act} record={record} seq={seq} />
        ))}
      </ListGroup>
      {wanted < acts.length && (
        <Button label="Show more acts" variant="text" onPress={() => setWanted(wanted + ACTS_AT_A_TIME)} />
      )}
    </Section>
  );
});

function ActRow({ act, record, seq }: { act: Act; record: EntryRecord; seq: number }) {
  const { line, signer, document, feeCents } = act;
  const details = [
    actName(document.actType, record),
    fullName(signer),
    document.kind !== 'other' && DOCUMENT_KINDS[document.kind],
    document.docDate && `Dated ${formatDate(document.docDate)}`,
    document.pages && formatCount(document.pages, 'page'),
    ...[...actFacts(act), ...documentFacts(document, record)].map(({ label, value }) => `${label}: ${value}`),
    feeCents !== undefined && formatMoney(feeCents),
  ];
  return (
    <Row testID="act" gap="md" style={styles.act}>
      <Column fill gap="none">
        <Text selectable>
          <Text variant="strong" ink="accent" tabular>{`${seq}.${line}`}</Text>
          {'  '}
          <Text>{document.title}</Text>
        </Text>
        <Text variant="supporting" ink="secondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      {signer.signature && (
        <StoredImage
          image={signer.signature}
          label={`Signature of ${fullName(signer)}`}
          height={SIZE.target}
          width={SIGNATURE_WIDTH}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ act: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md } });
