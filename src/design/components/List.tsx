import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCramped } from '../text-size';
import { themedStyles } from '../theme';
import { RADIUS, SIZE, SPACE, type Tone } from '../tokens';
import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Column } from './Layout';
import { SwitchTrack } from './Switch';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** A card of rows with hairlines between them. */
export function ListGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card gap="none" style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </Card>
  );
}

interface ListRowProps extends TouchableProps {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Takes the chevron's place. It may be a control only in a row that is not itself pressed. */
  trailing?: ReactNode;
}

export function ListRow({ label, detail, icon, tone, trailing, ...touchable }: ListRowProps) {
  const styles = useStyles();
  const cramped = useCramped();
  const content = (
    <>
      {icon && !cramped && <IconTile name={icon} tone={tone} size={34} />}
      <Column fill gap="none">
        <Text ink={tone === 'danger' ? 'danger' : 'primary'}>{label}</Text>
        {!!detail && (
          <Text variant="supporting" ink="secondary">
            {detail}
          </Text>
        )}
      </Column>
      {trailing ?? (touchable.onPress && <Icon name="chevron-forward" size={16} />)}
    </>
  );
  if (!touchable.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} {...touchable}>
      {content}
    </Touchable>
  );
}

interface ToggleRowProps extends Pick<ListRowProps, 'label' | 'detail' | 'icon' | 'disabled' | 'aria-label'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...row }: ToggleRowProps) {
  const track = <SwitchTrack on={value} />;
  return (
    <ListRow role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={track} {...row} />
  );
}

export function CheckRow({ value, onChange, ...row }: ToggleRowProps) {
  const box = (
    <Icon name={value ? 'checkbox' : 'square-outline'} ink={value ? 'accent' : 'secondary'} size={24} />
  );
  return (
    <ListRow role="checkbox" aria-checked={value} onPress={() => onChange(!value)} trailing={box} {...row} />
  );
}

const useStyles = themedStyles((theme) => ({
  group: { padding: 0 },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: theme.border },
  row: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm + 2,
    borderRadius: RADIUS.card,
  },
}));
