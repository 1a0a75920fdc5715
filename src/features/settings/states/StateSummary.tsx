import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { keysOf } from '@/core/lists';
import { rulesOf } from '@/core/rules/states';
import { paperBookNotice, rulesInWords } from '@/core/rules/states/summary';
import { Banner, Column, Icon, ListGroup, ListRow, Text } from '@/design';
import { useBrowse } from '@/providers/useBrowse';

const TOPICS = {
  journal: { label: 'Keeping a journal', icon: 'book-outline' },
  recorded: { label: 'What to record', icon: 'create-outline' },
  barred: { label: 'What to leave out', icon: 'eye-off-outline' },
  thumbprint: { label: 'Thumbprints', icon: 'finger-print' },
  identity: { label: 'Identification', icon: 'id-card-outline' },
  fees: { label: 'Notarial fees', icon: 'cash-outline' },
  unconfirmed: { label: 'Worth checking', icon: 'help-circle-outline', tone: 'neutral' },
} as const;

export function StateSummary({ code }: { code: string }) {
  const browse = useBrowse();
  const rules = rulesOf(code);
  if (!rules) return null;

  const paperBook = paperBookNotice(rules);
  const summary = rulesInWords(rules);
  return (
    <Column>
      {paperBook && <Banner tone="warning" icon="book" {...paperBook} />}
      <ListGroup>
        {keysOf(TOPICS).map(
          (topic) => !!summary[topic] && <ListRow key={topic} detail={summary[topic]} {...TOPICS[topic]} />,
        )}
      </ListGroup>
      <ListGroup>
        <ListRow
          role="link"
          icon="globe-outline"
          label="Open the official page"
          detail={rules.citation}
          trailing={<Icon name="open-outline" size={18} />}
          onPress={() => browse(rules.link)}
        />
      </ListGroup>
      <Text variant="supporting" ink="secondary">
        Rules change, so check the current ones for {rules.name}. This summary dates from{' '}
        {format(parseISO(rules.checked), 'MMMM yyyy')}. It is not legal advice, and no lawyer has reviewed it.
      </Text>
    </Column>
  );
}
