import { millisecondsInMinute } from 'date-fns/constants';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { Chip, ListGroup, ListRow, Row, Section, SIZE, SPACE, SwitchRow, Text, useTheme } from '@/design';

import { activity } from '../activity';
import { controls } from '../controls';
import { CHOICES, switches, type Choice } from '../switches';
import { SampleIds } from './SampleIds';

const MINUTES_AWAY = { '1 minute': 1, '3 minutes': 3 };
const TRIAL_DAYS_LEFT = { '30 days left': 30, '3 days left': 3, Ended: -1 };

function ChoiceRow({ name, label }: { name: Choice; label: string }) {
  const theme = useTheme();
  const value = useStore(switches, (state) => state[name]);
  const select = (
    <select
      aria-label={label}
      value={value}
      onChange={(event) => controls.set({ [name]: event.target.value })}
      style={{
        width: 172,
        height: SIZE.target,
        marginBlock: -SPACE.sm,
        border: 'none',
        background: theme.card,
        color: 'inherit',
        font: 'inherit',
        textAlign: 'end',
      }}
    >
      {Object.entries(CHOICES[name]).map(([option, text]) => (
        <option key={option} value={option}>
          {text}
        </option>
      ))}
    </select>
  );
  return <ListRow label={label} trailing={<Text ink="accent">{select}</Text>} />;
}

function Actions({
  title,
  amounts,
  act,
}: {
  title: string;
  amounts: Record<string, number>;
  act(amount: number): unknown;
}) {
  return (
    <Section title={title}>
      <Row wrap>
        {Object.entries(amounts).map(([label, amount]) => (
          <Chip key={label} label={label} onPress={() => act(amount)} />
        ))}
      </Row>
    </Section>
  );
}

export function Panel() {
  const { airplane, composers } = useStore(switches);
  const latest = useStore(activity, (events) => events.at(-1));
  return (
    <ScrollView contentContainerStyle={{ gap: SPACE.lg, padding: SPACE.lg }}>
      <Section title="Hold an ID up to the camera">
        <Row wrap>
          <SampleIds />
        </Row>
      </Section>
      <Section title="The phone">
        <ListGroup>
          <SwitchRow
            label="Airplane mode"
            value={airplane}
            onChange={(on) => controls.set({ airplane: on })}
          />
          <ChoiceRow name="camera" label="Camera" />
          <ChoiceRow name="location" label="GPS" />
          <ChoiceRow name="unlock" label="Face or fingerprint" />
          <ChoiceRow name="reader" label="Bluetooth reader" />
          <ChoiceRow name="store" label="App store" />
          <ChoiceRow name="sheets" label="Share and Save" />
          <ChoiceRow name="storage" label="Storage" />
          <ChoiceRow name="phase" label="The app is" />
          <SwitchRow
            label="Can call, text and mail"
            value={composers}
            onChange={(on) => controls.set({ composers: on })}
          />
          <ListRow label="Damage the journal’s file" onPress={controls.damageDatabase} />
        </ListGroup>
      </Section>
      <Actions
        title="Come back to the app after"
        amounts={MINUTES_AWAY}
        act={(minutes) => controls.leaveFor(minutes * millisecondsInMinute)}
      />
      <Actions title="The trial" amounts={TRIAL_DAYS_LEFT} act={controls.endTrialIn} />
      <Section title="Last asked of the phone">
        <Text variant="supporting" ink="secondary" numberOfLines={2} style={{ paddingHorizontal: SPACE.xs }}>
          {latest ?? 'Nothing yet'}
        </Text>
      </Section>
    </ScrollView>
  );
}
