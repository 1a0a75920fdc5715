import { formatCount, today } from '@/core/model/display';
import { dateTheRest, lacksDate } from '@/core/rules/draft/document-edits';
import { fieldOf } from '@/core/rules/draft/fields';
import { countActs } from '@/core/rules/draft/parts';
import { ENTRY } from '@/core/rules/draft/problems';
import { toTypedDate } from '@/core/rules/typing/date';
import { Banner, Chip, ListGroup, Row, Section, Text } from '@/design';

import { useDraft, useEditing } from '../editing';
import { ProblemBanner } from '../Field';
import { AddDocuments } from './AddDocuments';
import { DocumentRow } from './DocumentRow';

export function DocumentsSection() {
  const ids = useDraft(({ documents }) => documents.map(({ id }) => id));
  const acts = useDraft(countActs);
  return (
    <Section
      title="Documents"
      aside={
        acts > 1 && (
          <Text variant="capitals" ink="secondary">
            {formatCount(acts, 'act')}
          </Text>
        )
      }
    >
      <MissingDates />
      {ids.length > 0 && (
        <ListGroup>
          {ids.map((id) => (
            <DocumentRow key={id} id={id} />
          ))}
        </ListGroup>
      )}
      <ProblemBanner spot={{ ownerId: ENTRY, key: 'documents' }} />
      <AddDocuments />
    </Section>
  );
}

/** Where the template requires a date, one tap answers for a whole package. */
function MissingDates() {
  const { template, clock, edit } = useEditing();
  const missing = useDraft(({ documents }) =>
    fieldOf(template, 'documentDate')?.required ? documents.filter(lacksDate).length : 0,
  );
  if (missing === 0) return null;
  return (
    <Banner
      icon="calendar"
      message={missing === 1 ? 'One document needs its date.' : `${missing} documents need their dates.`}
    >
      <Row wrap>
        <Chip label="Dated today" onPress={() => edit(dateTheRest(toTypedDate(today(clock))))} />
        <Chip label="Undated" onPress={() => edit(dateTheRest())} />
      </Row>
    </Banner>
  );
}
