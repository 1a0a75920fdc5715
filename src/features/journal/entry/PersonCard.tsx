import { StoredImage } from '@/components/images/StoredImage';
import { formatMoment } from '@/core/model/display';
import type { EntryRecord, Person } from '@/core/model/entry';
import { personFacts } from '@/core/model/facts';
import { fullName } from '@/core/model/parts';
import { FINGERS } from '@/core/model/vocabulary';
import { Card, Column, Facts, Pill, Row, Text } from '@/design';

const INK_HEIGHT = 112;
const THUMBPRINT_WIDTH = 84;
const PHOTO_HEIGHT = 200;

export function PersonCard({ person, record }: { person: Person; record: EntryRecord }) {
  const { signature, thumbprint, idPhoto, idExpires } = person;
  const name = fullName(person);
  const moment = (at?: string) => at && formatMoment(at, record.utcOffsetMinutes);
  return (
    <Card>
      <Column gap="xs">
        <Text level={3} variant="title" selectable>
          {name}
        </Text>
        {!!idExpires && idExpires < record.localDate && (
          <Row>
            <Pill label="ID expired at the time" tone="danger" icon="warning" />
          </Row>
        )}
      </Column>
      <Facts facts={personFacts(person, record)} />
      {signature && (
        <>
          <Row>
            <Column fill>
              <StoredImage image={signature} label={`Signature of ${name}`} height={INK_HEIGHT} />
            </Column>
            {thumbprint && (
              <StoredImage
                image={thumbprint.image}
                label={`Thumbprint of ${name}`}
                height={INK_HEIGHT}
                width={THUMBPRINT_WIDTH}
              />
            )}
          </Row>
          <Facts
            facts={[
              { label: person.signedByMark ? 'Signed by mark' : 'Signed', value: moment(person.signedAt) },
              { label: 'Finger used', value: thumbprint && FINGERS[thumbprint.finger] },
              { label: 'Consented to the thumbprint', value: moment(thumbprint?.consentedAt) },
              { label: 'No thumbprint', value: person.noThumbprintReason },
            ]}
          />
        </>
      )}
      {idPhoto && <StoredImage image={idPhoto} label={`ID of ${name}`} height={PHOTO_HEIGHT} />}
    </Card>
  );
}
