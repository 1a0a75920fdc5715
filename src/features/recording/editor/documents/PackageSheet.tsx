import { useState } from 'react';

import { OfferTicks } from '@/components/fields/OfferTicks';
import { formatCount } from '@/core/model/display';
import { addPackage } from '@/core/rules/draft/document-edits';
import { titleOf } from '@/core/rules/draft/parts';
import { offersOf, startersToOffer, tickedDocuments } from '@/core/rules/packages';
import { Button, ListGroup, ListRow, Sheet } from '@/design';
import { useSetting } from '@/providers/journal';
import { useServices } from '@/providers/services';

import { useEditing } from '../editing';

/** The packages to pick from or, given an id, that package's documents to tick. */
export function PackageSheet({ id }: { id?: string }) {
  const { cryptography } = useServices();
  const { current, edit, openSheet, closeSheet } = useEditing();
  const own = useSetting('packages') ?? [];
  const packages = [...own, ...startersToOffer(own)];
  const picked = packages.find((one) => one.id === id);
  const [offers, setOffers] = useState(() =>
    offersOf(picked?.documents ?? [], current().documents.map(titleOf)),
  );

  if (!picked) {
    return (
      <Sheet title="Packages" onClose={closeSheet}>
        <ListGroup>
          {packages.map((one) => (
            <ListRow
              key={one.id}
              icon="albums-outline"
              label={one.name}
              detail={formatCount(one.documents.length, 'document')}
              onPress={() => openSheet({ name: 'package', id: one.id })}
            />
          ))}
        </ListGroup>
      </Sheet>
    );
  }

  const ticked = tickedDocuments(offers);
  async function add() {
    if (await edit(addPackage(ticked, () => cryptography.randomId()))) closeSheet();
  }
  const footer = (
    <Button
      label={`Add ${formatCount(ticked.length, 'document')}`}
      disabled={ticked.length === 0}
      onPress={add}
    />
  );
  return (
    <Sheet title={picked.name} onClose={closeSheet} footer={footer}>
      <OfferTicks offers={offers} onChange={setOffers} />
    </Sheet>
  );
}
