import type { ReactNode } from 'react';

import { GroupRow, type GroupRowProps } from './ListGroup';
import { ErrorText } from '../components/ErrorText';
import { Icon, IconTile, type IconName } from '../components/Icon';
import { Column, Row } from '../components/Layout';
import { SwitchTrack } from '../components/Switch';
import { Text } from '../components/Text';
import { useCramped } from '../text-size';
import type { Tone } from '../tokens';

export interface ListRowProps extends Omit<GroupRowProps, 'children'> {
  label: string;
  /** For a row that names a thing, such as a person or a document. */
  strong?: boolean;
  detail?: string;
  /** A small mark after the detail. */
  detailMark?: ReactNode;
  /** A word or two at the far end. */
  value?: string;
  error?: string;
  icon?: IconName;
  tone?: Tone;
  /** Takes the icon's place. */
  leading?: ReactNode;
  /** A pill or an icon before the chevron. With large text it moves beneath. */
  status?: ReactNode;
  /** Takes the chevron's place. It may be a control only in a row that is not itself pressed. */
  trailing?: ReactNode;
}

export const Chevron = () => <Icon name="chevron-forward" size={16} />;

export function ListRow(props: ListRowProps) {
  const {
    label,
    strong,
    detail,
    detailMark,
    value,
    error,
    icon,
    tone,
    leading,
    status: mark,
    trailing,
    ...row
  } = props;
  const status = value ? <Text ink="secondary">{value}</Text> : mark;
  const cramped = useCramped();
  return (
    <GroupRow {...row}>
      {leading ?? (icon && !cramped && <IconTile name={icon} tone={tone} size={30} />)}
      <Column fill gap="none">
        <Text variant={strong ? 'strong' : 'body'} ink={tone === 'danger' ? 'danger' : 'primary'}>
          {label}
        </Text>
        {!!detail && (
          <Row gap="xs">
            <Text variant="supporting" ink="secondary" style={{ flexShrink: 1 }}>
              {detail}
            </Text>
            {detailMark}
          </Row>
        )}
        {!!error && <ErrorText>{error}</ErrorText>}
        {cramped && status && <Row>{status}</Row>}
      </Column>
      {!cramped && status}
      {trailing ?? (row.onPress && <Chevron />)}
    </GroupRow>
  );
}

interface ToggleRowProps extends Omit<ListRowProps, 'value' | 'onPress' | 'leading' | 'trailing'> {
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
  const tick = (
    <Icon
      name={value ? 'checkmark-circle' : 'ellipse-outline'}
      ink={value ? 'accent' : 'secondary'}
      size={24}
    />
  );
  return (
    <ListRow
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      leading={tick}
      trailing={false}
      {...row}
    />
  );
}
