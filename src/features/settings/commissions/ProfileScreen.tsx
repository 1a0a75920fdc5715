import { router } from 'expo-router';

import type { HeldCommission } from '@/core/model/commissions';
import { stateName, termInWords } from '@/core/rules/commission';
import { ActionRow, Button, ListGroup, ListRow, Screen, Section } from '@/design';
import { goBack } from '@/navigation/go-back';
import { useSession } from '@/providers/account';
import { useCommissions } from '@/providers/commissions';

const open = (path: string) => () => router.navigate(`/settings/commissions/${path}`);

const CommissionRow = ({ commission }: { commission: HeldCommission }) => (
  <ListRow
    strong
    icon="ribbon-outline"
    tone={commission.open ? undefined : 'neutral'}
    label={stateName(commission)}
    detail={`${commission.fullName}\n${termInWords(commission, '\n')}`}
    value={commission.closed && 'Closed'}
    onPress={open(commission.id)}
  />
);

export function ProfileScreen() {
  const { email } = useSession();
  const held = useCommissions();
  const past = held.filter((one) => !one.open).reverse();
  return (
    <Screen narrow title="Profile and commission" subtitle={email} onBack={goBack}>
      {held
        .filter((one) => one.open)
        .map((one) => (
          <ListGroup key={one.id} role="group" aria-label={stateName(one)}>
            <CommissionRow commission={one} />
            <ActionRow>
              <Button variant="text" label="Correct details" onPress={open(`${one.id}/correct`)} />
              <Button variant="text" label="Renew" onPress={open(`${one.id}/renew`)} />
            </ActionRow>
          </ListGroup>
        ))}
      <ListGroup>
        <ListRow
          icon="map-outline"
          label="Add a state"
          detail="If you have moved, or work in two"
          onPress={open('add')}
        />
      </ListGroup>
      {past.length > 0 && (
        <Section title="Earlier commissions">
          <ListGroup>
            {past.map((one) => (
              <CommissionRow key={one.id} commission={one} />
            ))}
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}
