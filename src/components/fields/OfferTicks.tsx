import { keysOf } from '@/core/lists';
import { withTick, type Offer } from '@/core/rules/packages';
import { CheckRow, Column, ListGroup, Section } from '@/design';

const SKIPPED = {
  repeat: { title: 'Already added', note: 'Tick to add again' },
  doubtful: { title: 'Other lines', note: 'Tick to add' },
};

/** A pasted list or a package, for the notary to tick the documents to add. A tick never moves its row. */
export function OfferTicks({ offers, onChange }: { offers: Offer[]; onChange(offers: Offer[]): void }) {
  const has = (reason: Offer['skipped']) => offers.some(({ skipped }) => skipped === reason);
  const group = (reason: Offer['skipped']) => (
    <ListGroup>
      {offers.map(
        ({ document, ticked, skipped }, index) =>
          skipped === reason && (
            <CheckRow
              key={index}
              label={document.title}
              value={ticked}
              onChange={(value) => onChange(withTick(offers, index, value))}
            />
          ),
      )}
    </ListGroup>
  );
  return (
    <Column gap="lg">
      {has(undefined) && group(undefined)}
      {keysOf(SKIPPED)
        .filter(has)
        .map((reason) => (
          <Section key={reason} {...SKIPPED[reason]}>
            {group(reason)}
          </Section>
        ))}
    </Column>
  );
}
