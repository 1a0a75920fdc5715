import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../tokens';
import { Column, Row, type FlexProps } from './Layout';
import { Text } from './Text';

export function Section({
  title,
  aside,
  children,
  ...rest
}: FlexProps & { title: string; aside?: ReactNode }) {
  return (
    <Column gap="sm" {...rest}>
      <Row justify="space-between" style={styles.heading}>
        <Text level={2} variant="capitals" ink="secondary" style={styles.title}>
          {title}
        </Text>
        {aside}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: SPACE.xs }, title: { flexShrink: 1 } });
