import { StyleSheet } from 'react-native';

import { Column, Row } from './Layout';
import { Text } from './Text';

const LONG_VALUE = 22;

/** Labelled values, side by side where they are short enough. One without a value is left out. */
export function Facts({ facts }: { facts: { label: string; value?: string }[] }) {
  return (
    <Row wrap gap="md" align="flex-start">
      {facts.map(
        ({ label, value }, index) =>
          !!value && (
            <Column key={index} gap="none" style={value.length > LONG_VALUE ? styles.long : styles.short}>
              <Text variant="label" ink="secondary">
                {label}
              </Text>
              <Text selectable>{value}</Text>
            </Column>
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ long: { width: '100%' }, short: { width: '46%' } });
