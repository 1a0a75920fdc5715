import { memo, useDeferredValue, useState } from 'react';

import { StoredImage } from '@/components/images/StoredImage';
import { distinct } from '@/core/lists';
import { formatCount } from '@/core/model/display';
import type { EntryRecord } from '@/core/model/entry';
import { formerly } from '@/core/model/facts';
import { formatField } from '@/core/model/fields/values';
import { actDetails, phrases } from '@/core/model/lines';
import { dayOf, formatOccasion, occasionOf, placeOf } from '@/core/model/occasion';
import { actName, actsOf, fullName, performedActsOf, standInFor, type Act } from '@/core/model/parts';
import { ActionRow, Button, Column, ListGroup, Pill, Section, Text } from '@/design';

import { Detail, Original, TextRow } from './rows';

/** An entry can hold thousands of acts. */
const ACTS_AT_A_TIME = 60;
const SIGNATURE = { width: 64, height: 32 };

interface ActListProps {
  seq: number;
  /** As corrected. */
  record: EntryRecord;
  original: EntryRecord;
}

const wordsOf = (act: Act, record: EntryRecord) =>
  phrases(
    act.document.title,
    actName(act.document.actType, record),
    ...actDetails(act, record),
    formatField('actFee', act),
    act.declinedReason,
  );

export const ActList = memo(function ActList({ seq, record, original }: ActListProps) {
  const [wanted, setWanted] = useState(ACTS_AT_A_TIME);
  const shown = useDeferredValue(wanted);
  const [acts, originals] = [actsOf(record), actsOf(original)];
  const performed = performedActsOf(record).length;
  const sittings = record.signers.map(
    (signer) => `${dayOf(occasionOf(record, signer))} ${placeOf(record, signer)}`,
  );
  const counts = phrases(
    performed > 0 && formatCount(performed, 'act'),
    performed < acts.length && `${acts.length - performed} declined`,
  );
  return (
    <Section title="Documents" note={counts.join(' · ')}>
      <ListGroup>
        {acts.slice(0, shown).map((act, at) => (
          <ActRow
            key={act.line}
            {...{ seq, act, record }}
            dated={distinct(sittings).length > 1}
            original={formerly(wordsOf(act, record), wordsOf(originals[at] ?? act, original))}
          />
        ))}
        {wanted < acts.length && (
          <ActionRow>
            <Button
              label="Show more acts"
              variant="text"
              onPress={() => setWanted(wanted + ACTS_AT_A_TIME)}
            />
          </ActionRow>
        )}
      </ListGroup>
    </Section>
  );
});

interface ActRowProps extends Omit<ActListProps, 'original'> {
  act: Act;
  /** The signers signed on different days or in different places. */
  dated: boolean;
  original?: string;
}

function ActRow({ seq, act, record, dated, original }: ActRowProps) {
  const { line, signer, document, declinedReason } = act;
  const writer = signer.signature ? signer : (standInFor(signer, record) ?? signer);
  const fee = formatField('actFee', act);
  const outcome = declinedReason ? (
    <Pill label="Declined" />
  ) : (
    <Column gap="xs" align="flex-end">
      {!!fee && <Text tabular>{fee}</Text>}
      {writer.signature && (
        <StoredImage
          image={writer.signature}
          label={`Signature of ${fullName(writer)}`}
          height={SIGNATURE.height}
          width={SIGNATURE.width}
        />
      )}
    </Column>
  );
  return (
    <TextRow testID="act" trailing={outcome}>
      <Text selectable variant="strong">
        <Text variant="strong" ink="accent" tabular>{`${seq}.${line}  `}</Text>
        {document.title}
      </Text>
      <Detail>{`${actName(document.actType, record)} · ${fullName(signer)}`}</Detail>
      <Detail>{actDetails(act, record).join(' · ')}</Detail>
      <Detail>
        {dated && phrases(formatOccasion(occasionOf(record, signer)), placeOf(record, signer)).join(' · ')}
      </Detail>
      <Detail>{declinedReason}</Detail>
      <Original>{original}</Original>
    </TextRow>
  );
}
