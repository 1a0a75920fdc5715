import { useState } from 'react';

import { ListGroup, ListRow, type IconName } from '@/design';
import { usePhone } from '@/providers/services';

import { AddressSheet } from './AddressSheet';

interface Channel {
  label: string;
  icon: IconName;
  address: string;
  compose(address: string): Promise<boolean>;
  otherwise: string;
}

export function SupportRows() {
  const { handoff, build } = usePhone();
  const [unavailable, setUnavailable] = useState<Channel>();
  const channels: Channel[] = [
    {
      label: 'Call support',
      icon: 'call-outline',
      address: build.support.phone,
      compose: (number) => handoff.call(number),
      otherwise: 'This device can’t place calls. Call this number from a phone.',
    },
    {
      label: 'Text support',
      icon: 'chatbubble-outline',
      address: build.support.text,
      compose: (number) => handoff.text(number),
      otherwise: 'This device can’t send texts. Text this number from a phone.',
    },
    {
      label: 'Email support',
      icon: 'mail-outline',
      address: build.support.email,
      compose: (address) => handoff.mail(address, 'Help with Sealbook'),
      otherwise: 'No mail app is set up on this device. Write to this address.',
    },
  ];

  async function contact(channel: Channel) {
    if (!(await channel.compose(channel.address).catch(() => false))) setUnavailable(channel);
  }

  return (
    <>
      <ListGroup>
        {channels.map((channel) => (
          <ListRow
            key={channel.label}
            label={channel.label}
            detail={channel.address}
            icon={channel.icon}
            onPress={() => void contact(channel)}
          />
        ))}
      </ListGroup>
      {unavailable && (
        <AddressSheet
          title={unavailable.label}
          message={unavailable.otherwise}
          address={unavailable.address}
          onClose={() => setUnavailable(undefined)}
        />
      )}
    </>
  );
}
