import { StyleSheet } from 'react-native';

import { useCramped } from '../text-size';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** The characters that half a row holds, on a phone and on a wide display. */
const SHORT = 22;
const MIDDLING = 40;

const sizeOf = ({ length }: string) => (length <= SHORT ? 'short' : length <= MIDDLING ? 'middling' : 'long');

/** Labeled values, side by side where they are short enough. One without a value is left out. */
export function Facts({ facts }: { facts: { label: string; value?: string }[] }) {
  const cramped = useCramped();
  return (
    <Row wrap gap="md" align="flex-start">
      {facts.map(
        ({ label, value }, index) =>
          !!value && (
            <Column key={index} gap="none" style={styles[cramped ? 'long' : sizeOf(value)]}>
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

const styles = StyleSheet.create({
  short: { width: '46%', flexGrow: 1 },
  middling: { width: '46%', minWidth: 240, flexGrow: 1 },
  long: { width: '100%' },
});
