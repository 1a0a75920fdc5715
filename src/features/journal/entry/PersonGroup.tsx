import { StoredImage } from '@/components/images/StoredImage';
import type { EntryRecord, Person } from '@/core/model/entry';
import { formatAddress, formatLocation, formerly, withOriginals } from '@/core/model/facts';
import { describePerson, phrases, roleInWords, signingInWords } from '@/core/model/lines';
import { formatOccasion, occasionOf } from '@/core/model/occasion';
import { fullName, peopleOf, roleOf } from '@/core/model/parts';
import { FINGERS } from '@/core/model/vocabulary';
import { Avatar, Column, ListGroup, Pill, Row, SPACE, Text } from '@/design';

import { Detail, FactRows, Original, TextRow } from './rows';

const INK_HEIGHT = 96;
const THUMBPRINT_WIDTH = 72;
const PHOTO_HEIGHT = 200;

interface PersonGroupProps {
  person: Person;
  /** As corrected. */
  record: EntryRecord;
  original: EntryRecord;
}

const nameAndAddress = (person: Person) => phrases(fullName(person), formatAddress(person));

export function PersonGroup({ person, record, original }: PersonGroupProps) {
  const name = fullName(person);
  const atFirst = peopleOf(original).find(({ id }) => id === person.id) ?? person;
  const { identifiedBy, ofTheId, check, expired, details } = describePerson(person, record);
  const first = describePerson(atFirst, original);
  const confirmed = person.idCheck === 'signed';
  return (
    <ListGroup testID="person">
      <TextRow leading={<Avatar name={name} />}>
        <Text level={3} variant="strong" selectable>
          {name}
        </Text>
        <Detail>{roleOf(person, record) !== 'signer' && roleInWords(person, record)}</Detail>
        <Detail>{formatAddress(person)}</Detail>
        <Original>{formerly(nameAndAddress(person), nameAndAddress(atFirst))}</Original>
      </TextRow>
      <TextRow>
        <Detail>{person.idMethod !== 'id' && person.idMethod !== 'none' && 'Identified by'}</Detail>
        <Text>{identifiedBy}</Text>
        <Detail>{ofTheId.join(' · ')}</Detail>
        <Original>{formerly([identifiedBy, ...ofTheId], [first.identifiedBy, ...first.ofTheId])}</Original>
        {!!(check || expired) && (
          <Row wrap gap="xs" style={{ marginTop: SPACE.xs }}>
            {!!check && (
              <Pill label={check} {...(confirmed && { tone: 'success', icon: 'shield-checkmark' })} />
            )}
            {!!expired && <Pill label={expired} tone="danger" icon="warning" />}
          </Row>
        )}
      </TextRow>
      <FactRows facts={withOriginals(details, first.details)} />
      <Signing person={person} record={record} />
      {person.idPhoto && (
        <TextRow>
          <StoredImage image={person.idPhoto} label={`ID of ${name}`} height={PHOTO_HEIGHT} />
        </TextRow>
      )}
    </ListGroup>
  );
}

function Signing({ person, record }: Omit<PersonGroupProps, 'original'>) {
  const { signature, signedAt, signedOnPaper, thumbprint } = person;
  const name = fullName(person);
  const occasion = occasionOf(record, person);
  const gps = formatLocation(occasion.location);
  const moment = signedAt && !signedOnPaper && formatOccasion(occasion, signedAt);
  return (
    <>
      <FactRows
        facts={[
          { label: 'Where they signed', value: person.signedPlace },
          { label: 'GPS location', value: gps !== formatLocation(occasionOf(record).location) && gps },
          { label: 'No thumbprint', value: person.noThumbprintReason },
        ]}
      />
      <TextRow>
        {(signature ?? thumbprint) && (
          <Row style={{ marginBottom: SPACE.xs }}>
            {signature && (
              <Column fill>
                <StoredImage
                  image={signature}
                  label={signedOnPaper ? `Paper line signed by ${name}` : `Signature of ${name}`}
                  height={signedOnPaper ? PHOTO_HEIGHT : INK_HEIGHT}
                />
              </Column>
            )}
            {thumbprint && (
              <StoredImage
                image={thumbprint.image}
                label={`Thumbprint of ${name}`}
                height={INK_HEIGHT}
                width={THUMBPRINT_WIDTH}
              />
            )}
          </Row>
        )}
        <Detail>{phrases(signingInWords(person, record), moment).join(' ')}</Detail>
        <Detail>
          {thumbprint &&
            `${FINGERS[thumbprint.finger]} · Consented ${formatOccasion(occasion, thumbprint.consentedAt)}`}
        </Detail>
      </TextRow>
    </>
  );
}
