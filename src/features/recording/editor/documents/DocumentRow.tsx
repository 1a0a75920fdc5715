import { memo } from 'react';

import { distinct } from '@/core/lists';
import { formatDate, today } from '@/core/model/display';
import type { Draft, DraftDocument } from '@/core/model/draft';
import { documentSituation, fieldsFor, unanswered } from '@/core/rules/draft/fields';
import {
  actNameOf,
  isAllDeclined,
  isDeclined,
  kindOf,
  partiesOn,
  peopleIn,
  shortNameOf,
  titleOf,
  type Party,
} from '@/core/rules/draft/parts';
import { stateWantsThumbprint } from '@/core/rules/states';
import { parseDate } from '@/core/rules/typing/date';
import { cleanLine } from '@/core/rules/typing/text';
import { ListRow, Pill } from '@/design';
import { SwipeRow } from '@/design/gestures/SwipeRow';

import { useEditing } from '../editing';
import { useProblemOf } from '../inputs/useSlot';
import { PrintMark } from '../PrintMark';
import { useDocument, useRemoveDocument } from './useDocument';

const partyInWords = ({ signer, capacity }: Party) =>
  shortNameOf(signer) + (capacity ? ` as ${cleanLine(capacity.typed.capacity).toLowerCase() || '…'}` : '');

function whoSigns(document: DraftDocument, draft: Draft): string | undefined {
  const everyone = peopleIn(draft, 'signer').length;
  const parties = partiesOn(draft, document);
  const signers = distinct(parties.map(({ signer }) => signer));
  if (parties.length > signers.length) return parties.map(partyInWords).join(', ');
  if (signers.length === everyone)
    return everyone > 1 ? (everyone === 2 ? 'Both' : 'All signers') : undefined;
  return signers.map(shortNameOf).join(', ') || 'No signer';
}

function declineOf(document: DraftDocument, draft: Draft): string | undefined {
  if (isAllDeclined(draft, document)) return 'Declined';
  return partiesOn(draft, document).some((party) => isDeclined(document, party))
    ? 'Partly declined'
    : undefined;
}

export const DocumentRow = memo(function DocumentRow({ id }: { id: string }) {
  const remove = useRemoveDocument(id);
  return (
    <SwipeRow onRemove={remove}>
      <Summary id={id} />
    </SwipeRow>
  );
});

function Summary({ id }: { id: string }) {
  const { template, commission, clock, openSheet } = useEditing();
  const typed = useDocument(id, (document) => ({ ...document.customValues, ...document.typed })) ?? {};
  const about = useDocument(id, (document, draft) => ({
    kind: document.kind,
    oral: document.oral,
    act: actNameOf(draft, document),
    who: whoSigns(document, draft),
    declined: declineOf(document, draft),
  }));
  const problem = useProblemOf(({ ownerId }) => ownerId === id);
  if (!about) return null;

  const document = { ...about, typed };
  const title = titleOf(document);
  const date = parseDate(typed.docDate, { field: 'docDate', today: today(clock) }).value;
  // A missing date has a banner of its own.
  const incomplete = unanswered(fieldsFor(template, 'document', documentSituation(document)), typed).some(
    (key) => key !== 'docDate',
  );

  function status() {
    if (document.declined) return <Pill label={document.declined} />;
    if (incomplete) return <Pill label="Needs details" tone="warning" />;
    const wantsPrint = stateWantsThumbprint(commission.state, [{ title, kind: kindOf(document) }]);
    return wantsPrint && <PrintMark />;
  }

  return (
    <ListRow
      testID="document"
      strong
      label={title || 'Untitled document'}
      detail={[
        about.act,
        about.oral && 'No document',
        about.who,
        typed.docDate && !about.oral && `Dated ${date ? formatDate(date) : typed.docDate}`,
      ]
        .filter(Boolean)
        .join(' · ')}
      error={problem}
      status={status()}
      onPress={() => openSheet({ name: 'document', id })}
    />
  );
}
