import { withTick, type Offer } from '@/core/rules/packages';
import { CheckRow, ListGroup } from '@/design';

/** A pasted list or a package, for the notary to tick the documents to add. */
export function OfferTicks({ offers, onChange }: { offers: Offer[]; onChange(offers: Offer[]): void }) {
  return (
    <ListGroup>
      {offers.map(({ document, ticked, note }, index) => (
        <CheckRow
          key={index}
          label={document.title}
          detail={ticked ? undefined : note}
          value={ticked}
          onChange={(value) => onChange(withTick(offers, index, value))}
        />
      ))}
    </ListGroup>
  );
}
