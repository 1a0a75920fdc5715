import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, RADIUS, SPACE, Text, Touchable } from '@/design';

import { useEditing, useEditorView } from './editing';

interface ExpandableProps {
  id: string;
  testID: string;
  leading?: ReactNode;
  summary: ReactNode;
  /** Shown whether it is open or not. */
  notices?: ReactNode;
  children: ReactNode;
}

/** A person or a document: a summary that opens onto its fields, and names its first problem while shut. */
export function Expandable({ id, testID, leading, summary, notices, children }: ExpandableProps) {
  const { setExpanded } = useEditing();
  const expanded = useEditorView(({ expandedIds }) => expandedIds.includes(id));
  const problem = useEditorView(({ problems }) => problems.find(({ ownerId }) => ownerId === id));
  return (
    <Column testID={testID} gap="none">
      <Touchable aria-expanded={expanded} onPress={() => setExpanded(id, !expanded)} style={styles.header}>
        {leading}
        <Column fill gap="none">
          {summary}
          {problem && !expanded && (
            <Text variant="supporting" ink="danger">
              {problem.message}
            </Text>
          )}
        </Column>
        <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={16} />
      </Touchable>
      {!!notices && <Column style={styles.body}>{notices}</Column>}
      {expanded && <Column style={styles.body}>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
  },
  body: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
