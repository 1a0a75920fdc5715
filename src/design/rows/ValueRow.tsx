import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupRow, type GroupRowProps } from './ListGroup';
import { Chevron } from './ListRow';
import { FieldFrame } from '../components/FieldFrame';
import { Text } from '../components/Text';
import { SPACE } from '../tokens';

export interface ValueRowProps extends Omit<GroupRowProps, 'children'> {
  label: string;
  value?: string;
  /** Stands in for a missing value. */
  placeholder?: string;
  required?: boolean;
  hint?: string;
  error?: string;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
}

/** A label with its value at the far end, or beneath it where both do not fit. */
export function ValueRow(props: ValueRowProps) {
  const { label, value, placeholder = '', required, hint, error, trailing, ...row } = props;
  const shown = value || placeholder;
  return (
    <GroupRow aria-label={shown ? `${label}: ${shown}` : label} accessibilityHint={error ?? hint} {...row}>
      <FieldFrame fill hint={hint} error={error}>
        <View style={styles.pair}>
          <Text ink={error ? 'danger' : 'primary'} style={styles.text}>
            {required && !value ? `${label} *` : label}
          </Text>
          <Text
            tabular
            selectable={!row.onPress}
            ink={value || !row.onPress ? 'secondary' : 'accent'}
            style={styles.text}
          >
            {shown}
          </Text>
        </View>
      </FieldFrame>
      {trailing ?? (row.onPress && <Chevron />)}
    </GroupRow>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.lg },
  text: { maxWidth: '100%' },
});
