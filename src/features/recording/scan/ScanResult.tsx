import { useState } from 'react';

import {
  keptOf,
  mentionsOf,
  spellingOf,
  withSpelling,
  type ScannedId,
  type Spelling,
} from '@/core/capture/scanned-id';
import { LIMITS } from '@/core/limits';
import { formatDate, formatName, today } from '@/core/model/display';
import { personFacts } from '@/core/model/facts';
import { fullName } from '@/core/model/parts';
import { snapshotOf, type Template } from '@/core/model/template';
import type { ScanDetails } from '@/core/rules/draft/identity';
import { expiredIdVerdict } from '@/core/rules/states';
import {
  Avatar,
  Banner,
  Button,
  ButtonRow,
  Column,
  GroupRow,
  ListGroup,
  Screen,
  SPACE,
  Text,
  TextField,
  ValueRow,
} from '@/design';
import { useServices } from '@/providers/services';

import { IdCheckBanner } from './IdCheckBanner';
import { useIdCheck, type PendingCheck } from './useIdCheck';

export interface ScanResultProps {
  scan: ScannedId;
  /** The barcode, unless it was a machine-readable zone that was read. */
  payload?: string;
  template: Template;
  /** Whose rule on expired IDs applies. */
  state: string;
  /** For an expired ID, this is also the notary's confirmation. `check` may still be under way. */
  onAccept(id: ScanDetails, check?: PendingCheck): void;
  onRescan(): void;
  onCancel(): void;
}

export function ScanResult({
  scan,
  payload,
  template,
  state,
  onAccept,
  onRescan,
  onCancel,
}: ScanResultProps) {
  const day = today(useServices().clock);
  const { idExpires, neverExpires } = scan.details;
  const expired = expiredIdVerdict(state, scan.details, day);
  const id = keptOf(scan.details, template);
  const mentions = mentionsOf(scan, template, day);
  const [spelling, setSpelling] = useState(spellingOf(id));
  const { idCheck, pending } = useIdCheck(payload);

  const facts = personFacts(
    { ...id, id: '', lastName: '', idMethod: 'id', source: 'scan', customValues: {} },
    { template: snapshotOf(template) },
  );
  const [address, number] = ['address', 'idNumber'].map((key) => facts.find((fact) => fact.key === key));
  const shownAbove = ['idMethod', payload ? 'address' : 'idNumber'];
  const spelled = (key: keyof Spelling, label: string) => (
    <TextField
      row
      large
      placeholder="None"
      label={label}
      value={spelling[key]}
      autoCapitalize="characters"
      maxLength={LIMITS.fieldCharacters}
      onChangeText={(text) => setSpelling({ ...spelling, [key]: text })}
    />
  );

  const footer = (
    <ButtonRow>
      <Button label="Rescan" variant="tinted" onPress={onRescan} />
      <Button
        fill
        label={expired ? 'Continue with expired ID' : 'Use these details'}
        variant={expired ? 'danger' : 'filled'}
        onPress={() =>
          onAccept(
            { ...(payload ? id : withSpelling(id, spelling)), idCheck, expired: !!expired },
            pending.current,
          )
        }
      />
    </ButtonRow>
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
      {mentions.length > 0 && <Banner tone="warning" title="Worth a look" message={mentions.join('\n\n')} />}
      {payload ? (
        <ListGroup>
          <GroupRow style={{ paddingVertical: SPACE.md }}>
            <Avatar name={formatName(fullName(id))} />
            <Column fill gap="none">
              <Text level={2} variant="heading">
                {fullName(id)}
              </Text>
              {address && (
                <Text variant="supporting" ink="secondary">
                  {address.value}
                </Text>
              )}
            </Column>
          </GroupRow>
        </ListGroup>
      ) : (
        <ListGroup>
          {spelled('lastName', 'Last name')}
          {spelled('givenNames', 'Given names')}
          {number && spelled('idNumber', number.label)}
        </ListGroup>
      )}
      <IdCheckBanner idCheck={idCheck} />
      <ListGroup>
        {facts.map(({ key, ...fact }) => !shownAbove.includes(key) && <ValueRow key={key} {...fact} />)}
        {!idExpires && (
          <ValueRow label="ID expiration date" value={neverExpires ? 'None' : 'Read it from the card'} />
        )}
      </ListGroup>
      <Text variant="supporting" ink="secondary" centered>
        {payload
          ? 'Compare these with the front of the card, and its photo with the person. A barcode can be copied.'
          : 'Compare these with the printed ID, and its photo with the person. Tap a name or number to correct it.'}
      </Text>
    </Screen>
  );
}
