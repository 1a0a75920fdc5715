import { keysOf } from '@/core/lists';
import { ListGroup, ListRow, Section, type IconName, type Tone } from '@/design';

interface TopicsProps<Topic extends string> {
  title?: string;
  topics: Record<Topic, { label: string; icon: IconName; tone?: Tone }>;
  words: Record<Topic, string>;
}

/** A row for each topic on which the state has something to say. */
export function Topics<Topic extends string>({ title, topics, words }: TopicsProps<Topic>) {
  const spoken = keysOf(topics).filter((topic) => words[topic]);
  if (spoken.length === 0) return null;

  const rows = (
    <ListGroup>
      {spoken.map((topic) => (
        <ListRow key={topic} detail={words[topic]} {...topics[topic]} />
      ))}
    </ListGroup>
  );
  return title ? <Section title={title}>{rows}</Section> : rows;
}
