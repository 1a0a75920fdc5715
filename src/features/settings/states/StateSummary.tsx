import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';

import { rulesOf } from '@/core/rules/states';
import { paperBookNotice, rulesInWords } from '@/core/rules/states/summary';
import { Banner, Column, Icon, ListGroup, ListRow, Text } from '@/design';
import { useBrowse } from '@/providers/useBrowse';

import { Topics } from './Topics';

const TOPICS = {
  journal: { label: 'Keeping a journal', icon: 'book-outline' },
  recorded: { label: 'What to record', icon: 'create-outline' },
  barred: { label: 'What to leave out', icon: 'eye-off-outline' },
  thumbprint: { label: 'Thumbprints', icon: 'finger-print' },
  identity: { label: 'Identification', icon: 'id-card-outline' },
  fees: { label: 'Notarial fees', icon: 'cash-outline' },
  unconfirmed: { label: 'Worth checking', icon: 'help-circle-outline', tone: 'neutral' },
} as const;

export function OfficialPageRow({ code, detail }: { code: string; detail: string }) {
  const browse = useBrowse();
  const link = rulesOf(code)?.link;
  if (!link) return null;
  return (
    <ListRow
      role="link"
      icon="globe-outline"
      label="Open the official page"
      detail={detail}
      trailing={<Icon name="open-outline" size={18} />}
      onPress={() => browse(link)}
    />
  );
}

/** What bears on every entry. Children go above the source and the disclaimer. */
export function StateSummary({ code, children }: { code: string; children?: ReactNode }) {
  const rules = rulesOf(code);
  if (!rules) return null;

  const paperBook = paperBookNotice(rules);
  return (
    <Column>
      {paperBook && <Banner tone="warning" icon="book" {...paperBook} />}
      <Topics topics={TOPICS} words={rulesInWords(rules)} />
      {children}
      <ListGroup>
        <OfficialPageRow code={code} detail={rules.citation} />
      </ListGroup>
      <Text variant="supporting" ink="secondary">
        Rules change, so check the current ones for {rules.name}. This summary dates from{' '}
        {format(parseISO(rules.checked), 'MMMM yyyy')}. It is not legal advice, and no lawyer has reviewed it.
      </Text>
    </Column>
  );
}
