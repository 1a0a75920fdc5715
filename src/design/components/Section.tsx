import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../tokens';
import { Column, Row, type FlexProps } from './Layout';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  /** A count or a total at the far end: "5 acts". */
  note?: string;
  aside?: ReactNode;
}

export function SectionHeading({ title, note, aside }: SectionHeadingProps) {
  return (
    <Row justify="space-between" style={styles.heading}>
      <Text level={2} variant="capitals" ink="secondary" style={styles.title}>
        {title}
      </Text>
      {!!note && (
        <Text variant="capitals" ink="secondary" tabular>
          {note}
        </Text>
      )}
      {aside}
    </Row>
  );
}

export function Section({ title, note, aside, children, ...rest }: FlexProps & SectionHeadingProps) {
  return (
    <Column gap="sm" {...rest}>
      <SectionHeading title={title} note={note} aside={aside} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: SPACE.xs }, title: { flexShrink: 1 } });
