import { StyleSheet } from 'react-native';

import { formatFirstOf } from '@/core/model/display';
import type { Draft } from '@/core/model/draft';
import { nameOf, peopleIn, titleOf } from '@/core/rules/draft/parts';
import { formatNames } from '@/core/rules/listing';
import { cleanLine } from '@/core/rules/typing/text';
import { Column, GroupRow, IconButton, Pill, Row, SIZE, SPACE, Text } from '@/design';
import { SwipeRow } from '@/design/gestures/SwipeRow';

interface DraftRowProps {
  draft: Draft;
  /** As much of its appointment as the heading above does not say. */
  when?: string;
  onOpen(): void;
  onDelete(): Promise<void>;
}

/** What the draft has to be known by, the most telling first. */
function describe(draft: Draft): string[] {
  const names = formatNames(peopleIn(draft, 'signer').map(nameOf).filter(Boolean));
  const titles = draft.documents.map(titleOf).filter(Boolean);
  const documents = formatFirstOf(titles[0] ?? '', titles.length);
  return [cleanLine(draft.typed.label), names, documents].filter(Boolean);
}

export function DraftRow({ draft, when, onOpen, onDelete }: DraftRowProps) {
  const [title = 'Untitled draft', ...details] = describe(draft);
  const signed = draft.people.filter(({ signing }) => signing).length;
  return (
    <SwipeRow label="Delete" onRemove={onDelete}>
      <GroupRow testID="draft-card" onPress={onOpen} style={styles.row}>
        <Column fill gap="none">
          <Row wrap justify="space-between" style={styles.heading}>
            <Text variant="strong" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            {!!when && (
              <Text variant="supporting" ink="accent" tabular>
                {when}
              </Text>
            )}
          </Row>
          {details.length > 0 && (
            <Text variant="supporting" ink="secondary" numberOfLines={2}>
              {details.join(' · ')}
            </Text>
          )}
          {(signed > 0 || !!draft.versionOf) && (
            <Row wrap style={styles.pills}>
              {signed > 0 && (
                <Pill
                  tone="warning"
                  label={
                    signed < draft.people.length ? `${signed} of ${draft.people.length} signed` : 'Signed'
                  }
                />
              )}
              {!!draft.versionOf && <Pill label="Other version" />}
            </Row>
          )}
        </Column>
      </GroupRow>
      <IconButton
        label={`Delete ${title}`}
        icon="trash-outline"
        ink="secondary"
        onPress={onDelete}
        style={styles.delete}
      />
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingVertical: SPACE.sm + 2, paddingRight: SIZE.target + SPACE.sm },
  heading: { rowGap: 0 },
  title: { flexShrink: 1 },
  pills: { marginTop: SPACE.xs },
  delete: { position: 'absolute', top: 0, bottom: 0, right: SPACE.xs },
});
