import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Role } from '@/core/model/draft';
import { Column, Icon, IconButton, RADIUS, Row, SIZE, SPACE, Text, Touchable } from '@/design';

import { useEditing, useEditorView } from './editing';

interface ExpandableProps {
  id: string;
  kind: Role | 'document';
  leading?: ReactNode;
  summary: ReactNode;
  /** Shown whether it is open or not. */
  notices?: ReactNode;
  onRemove(): void;
  children: ReactNode;
}

/** A person or a document: a summary that opens onto its fields, and names its first problem while shut. */
export function Expandable({ id, kind, leading, summary, notices, onRemove, children }: ExpandableProps) {
  const { setExpanded } = useEditing();
  const expanded = useEditorView(({ expandedIds }) => expandedIds.includes(id));
  const problem = useEditorView(({ problems }) => problems.find(({ ownerId }) => ownerId === id));
  return (
    <Column testID={kind} gap="none">
      <Row gap="none">
        <Touchable aria-expanded={expanded} onPress={() => setExpanded(id, !expanded)} style={styles.header}>
          {leading}
          <Column fill gap="none" style={expanded && styles.besideRemove}>
            {summary}
            {problem && !expanded && (
              <Text variant="supporting" ink="danger">
                {problem.message}
              </Text>
            )}
          </Column>
          <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={16} />
        </Touchable>
        {expanded && (
          <IconButton
            label={`Remove ${kind}`}
            icon="trash-outline"
            ink="secondary"
            onPress={onRemove}
            style={styles.remove}
          />
        )}
      </Row>
      {!!notices && <Column style={styles.body}>{notices}</Column>}
      {expanded && <Column style={styles.body}>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
  },
  // Clear of the chevron, where a second tap is meant to shut it again.
  remove: { position: 'absolute', right: SIZE.target + SPACE.sm },
  besideRemove: { marginRight: SIZE.target + SPACE.sm },
  body: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
