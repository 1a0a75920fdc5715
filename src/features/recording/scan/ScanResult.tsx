import type { License } from '@/core/capture/license';
import { scannedId } from '@/core/capture/scanned-id';
import { formatDate, today } from '@/core/model/display';
import { personFacts } from '@/core/model/facts';
import { fullName } from '@/core/model/parts';
import { snapshotOf, type Template } from '@/core/model/template';
import type { ScanDetails } from '@/core/rules/draft/identity';
import { expiredIdVerdict } from '@/core/rules/states';
import { Banner, Button, Card, Facts, IconTile, Row, Screen, Text } from '@/design';
import { useStateCode } from '@/providers/journal';
import { useServices } from '@/providers/services';

interface ScanResultProps {
  license: License;
  template: Template;
  onAccept(id: ScanDetails): void;
  onRescan(): void;
  onCancel(): void;
}

export function ScanResult({ license, template, onAccept, onRescan, onCancel }: ScanResultProps) {
  const { clock } = useServices();
  const state = useStateCode();
  const { idExpires } = license.fields;
  const expired = expiredIdVerdict(state, license.fields, today(clock));
  const id = scannedId(license, template);
  const facts = personFacts(
    { ...id, id: '', lastName: '', idMethod: 'id', source: 'scan', customValues: {} },
    { template: snapshotOf(template) },
  ).filter(({ key }) => key !== 'idMethod');

  const footer = (
    <>
      <Button
        label={expired ? 'Continue with expired ID' : 'Use these details'}
        variant={expired ? 'danger' : 'filled'}
        onPress={() => onAccept({ ...id, expired: !!expired })}
      />
      <Button label="Scan again" variant="text" onPress={onRescan} />
    </>
  );
  return (
    <Screen title="Confirm the details" onBack={onCancel} footer={footer}>
      {expired && idExpires && (
        <Banner
          tone="danger"
          title="ID expired"
          message={`It was valid until ${formatDate(idExpires)}. ${expired.message}`}
        />
      )}
      <Card gap="lg">
        <Row gap="md">
          <IconTile name="card-outline" tone={expired ? 'danger' : 'success'} />
          <Text level={2} variant="title" style={{ flex: 1 }}>
            {fullName(id)}
          </Text>
        </Row>
        <Facts facts={facts} />
        {!idExpires && (
          <Text variant="supporting" ink="secondary">
            {id.neverExpires
              ? 'This card has no expiration date.'
              : 'The barcode doesn’t give the expiration date. Read it from the card.'}
          </Text>
        )}
      </Card>
      <Text variant="supporting" ink="secondary" centered>
        Compare these with the front of the card, and its photo with the person. A barcode doesn’t prove that
        a card is genuine.
      </Text>
    </Screen>
  );
}
