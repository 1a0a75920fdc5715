import { useState } from 'react';

import type { Client } from '@/core/model/business';
import { formatCount, formatMoney } from '@/core/model/display';
import { Button, ChoiceList, Sheet, ValueRow } from '@/design';

import { ClientSheet } from './ClientSheet';
import { useClients } from './useClients';

export const termsInWords = ({ usualFeeCents, termsDays }: Client): string =>
  [
    usualFeeCents && formatMoney(usualFeeCents),
    termsDays ? `${formatCount(termsDays, 'day')} to pay` : 'Pays at once',
  ]
    .filter(Boolean)
    .join(' · ');

/** Its value is a client's id, or empty for none. */
export function ClientRow({ value = '', onChange }: { value?: string; onChange(clientId: string): void }) {
  const clients = useClients();
  const [open, setOpen] = useState<'list' | 'new'>();
  const chosen = clients?.of({ clientId: value });
  const offered = clients?.all.filter((client) => !client.retired || client.id === chosen?.id) ?? [];
  const close = () => setOpen(undefined);

  return (
    <>
      <ValueRow
        label="Client"
        value={chosen?.name}
        placeholder={offered.length > 0 ? 'Choose' : 'Add'}
        onPress={() => setOpen(offered.length > 0 || chosen ? 'list' : 'new')}
      />
      {open === 'list' && (
        <Sheet
          title="Client"
          onClose={close}
          footer={<Button label="New client" variant="tinted" onPress={() => setOpen('new')} />}
        >
          <ChoiceList
            label="Client"
            options={[
              { value: '', label: 'No client', detail: 'Paid on the day' },
              ...offered.map((client) => ({
                value: client.id,
                label: client.name,
                detail: termsInWords(client),
              })),
            ]}
            value={chosen?.id ?? ''}
            onChange={(id) => {
              close();
              onChange(id);
            }}
          />
        </Sheet>
      )}
      {open === 'new' && clients && (
        <ClientSheet clients={clients} onSaved={({ id }) => onChange(id)} onClose={close} />
      )}
    </>
  );
}
