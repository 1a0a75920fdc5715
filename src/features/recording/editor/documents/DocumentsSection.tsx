import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount, today } from '@/core/model/display';
import { addPackage, addTitles, dateTheRest, lacksDate } from '@/core/rules/draft/document-edits';
import { fieldOf } from '@/core/rules/draft/fields';
import { countActs } from '@/core/rules/draft/parts';
import { ENTRY } from '@/core/rules/draft/problems';
import { dayOfAct } from '@/core/rules/draft/timing';
import { completeTitle } from '@/core/rules/packages';
import { toTypedDate } from '@/core/rules/typing/date';
import { ActionRow, Banner, Button, Chip, GroupRow, ListGroup, Row, Section, SPACE } from '@/design';
import { useSetting } from '@/providers/journal';
import { useServices } from '@/providers/services';

import { useDraft, useEditing } from '../editing';
import { DocumentRow } from './DocumentRow';
import { ProblemBanner } from '../inputs/ProblemBanner';

const PACKAGES_AT_HAND = 2;
const TITLES_AT_HAND = 4;

export function DocumentsSection() {
  const { openSheet } = useEditing();
  const ids = useDraft(({ documents }) => documents.map(({ id }) => id));
  const acts = useDraft(countActs);
  return (
    <Section title="Documents" note={acts > 1 ? formatCount(acts, 'act') : undefined}>
      <ListGroup>
        {ids.map((id) => (
          <DocumentRow key={id} id={id} />
        ))}
        {ids.length === 0 && <QuickTitles />}
        <ActionRow>
          <Button
            label="Add documents"
            icon="add"
            variant="text"
            onPress={() => openSheet({ name: 'titles' })}
          />
          <Button label="Package" variant="text" onPress={() => openSheet({ name: 'package' })} />
        </ActionRow>
      </ListGroup>
      <MissingDates />
      <ProblemBanner ownerId={ENTRY} about="documents" />
    </Section>
  );
}

function QuickTitles() {
  const { cryptography } = useServices();
  const { habits, edit } = useEditing();
  const packages = useSetting('packages') ?? [];
  const titles = useMemo(() => completeTitle('', habits.titles).slice(0, TITLES_AT_HAND), [habits]);
  return (
    <GroupRow style={styles.chips}>
      {packages.slice(0, PACKAGES_AT_HAND).map(({ id, name, documents }) => (
        <Chip
          key={id}
          label={name}
          aria-label={`Add the ${name} package`}
          icon="albums-outline"
          onPress={() => edit(addPackage(documents, () => cryptography.randomId()))}
        />
      ))}
      {titles.map((usual) => (
        <Chip
          key={usual.title}
          label={usual.title}
          aria-label={`Add ${usual.title}`}
          icon="add"
          onPress={() => edit(addTitles([usual], () => cryptography.randomId()))}
        />
      ))}
    </GroupRow>
  );
}

/** Where the template requires a date, one tap answers for a whole package. */
function MissingDates() {
  const { template, clock, edit } = useEditing();
  const missing = useDraft(({ documents }) =>
    fieldOf(template, 'documentDate')?.required ? documents.filter(lacksDate).length : 0,
  );
  const day = useDraft((draft) => dayOfAct(draft, today(clock)));
  if (missing === 0) return null;
  return (
    <Banner
      icon="calendar-outline"
      message={missing === 1 ? 'One document needs its date.' : `${missing} documents need their dates.`}
    >
      <Row wrap>
        <Chip
          label={`Dated ${day === today(clock) ? 'today' : toTypedDate(day)}`}
          onPress={() => edit((draft) => dateTheRest(toTypedDate(dayOfAct(draft, today(clock))))(draft))}
        />
        <Chip label="Undated" onPress={() => edit(dateTheRest())} />
      </Row>
    </Banner>
  );
}

const styles = StyleSheet.create({ chips: { flexWrap: 'wrap', gap: SPACE.sm, paddingVertical: SPACE.md } });
