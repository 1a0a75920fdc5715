import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, GroupRow, SPACE, Text, ValueRow } from '@/design';

/** A fact without a value is left out. */
export const FactRows = ({ facts }: { facts: { label: string; value?: string | false }[] }) =>
  facts.map(({ label, value }, at) => !!value && <ValueRow key={at} label={label} value={value} />);

export const Detail = ({ children }: { children?: string | false }) =>
  !!children && (
    <Text selectable variant="supporting" ink="secondary">
      {children}
    </Text>
  );

/** What a row said before it was corrected. */
export const Original = ({ children }: { children?: string }) =>
  !!children && (
    <Text selectable variant="supporting" ink="warning">
      {children}
    </Text>
  );

interface TextRowProps {
  testID?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
}

/** Several lines of text that can be selected. */
export const TextRow = ({ testID, leading, trailing, children }: TextRowProps) => (
  <GroupRow testID={testID} style={styles.row}>
    {leading}
    <Column fill gap="none">
      {children}
    </Column>
    {trailing}
  </GroupRow>
);

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.md - 2 } });
