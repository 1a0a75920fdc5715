import { useMutation, useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';

import { explain } from '@/core/errors';
import type { SignedInDevice } from '@/core/formats/wire/accounts';
import { formatDate, formatTime, localDateOf, today } from '@/core/model/display';
import { Button, FailedState, ListGroup, ListRow, Screen, Skeleton, useConfirm } from '@/design';
import { goBack } from '@/navigation/go-back';
import { useSession, useSessionStatus } from '@/providers/account';
import { usePhone } from '@/providers/services';
import { useShowFailure } from '@/providers/useShowFailure';

import { SessionEndedBanner } from '../auth/SessionEndedBanner';

export function DevicesScreen() {
  const { ended } = useSessionStatus();
  return (
    <Screen title="Signed-in devices" onBack={goBack}>
      {ended ? <SessionEndedBanner /> : <DeviceList />}
    </Screen>
  );
}

function DeviceList() {
  const devices = useQuery({
    queryKey: ['devices'],
    queryFn: useSession().devices,
    subscribed: useIsFocused(),
  });
  const refresh = () => void devices.refetch();
  if (devices.isPending) return <Skeleton cards={2} />;
  if (devices.isError)
    return (
      <FailedState title="Your devices didn’t load" message={explain(devices.error)} onRetry={refresh} />
    );

  const thisPhoneFirst = [...devices.data].sort((a, b) => Number(b.current) - Number(a.current));
  return (
    <>
      <ListGroup>
        {thisPhoneFirst.map((device) => (
          <DeviceRow key={device.id} device={device} onSignedOut={refresh} />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="alert-circle-outline"
          label="Report lost"
          detail="For a phone that is lost or stolen, or a device that you don’t recognize"
          onPress={() => router.navigate('/settings/report-lost')}
        />
      </ListGroup>
    </>
  );
}

function DeviceRow({ device, onSignedOut }: { device: SignedInDevice; onSignedOut(): void }) {
  const { id, deviceName, client, current, lastSeenAt } = device;
  const session = useSession();
  const confirm = useConfirm();
  const showFailure = useShowFailure();
  const signOut = useMutation({
    mutationFn: async () => {
      const confirmed = await confirm({
        title: `Sign out ${deviceName}?`,
        message:
          client === 'phone'
            ? 'It stops syncing until it is signed in again, and keeps its entries and keys. If it is lost or stolen, use Report lost instead.'
            : 'That browser will need your password to open the journal again.',
        confirmLabel: 'Sign it out',
      });
      if (confirmed) await session.signOutDevice(id).finally(onSignedOut);
    },
    onError: showFailure,
  });

  const { clock } = usePhone();
  const offset = clock.utcOffsetMinutes(new Date(lastSeenAt));
  const day = localDateOf(lastSeenAt, offset);
  const lastUsed = day === today(clock) ? `at ${formatTime(lastSeenAt, offset)}` : formatDate(day);
  return (
    <ListRow
      icon={client === 'phone' ? 'phone-portrait-outline' : 'desktop-outline'}
      tone={current ? 'success' : 'neutral'}
      label={deviceName}
      detail={current ? 'This phone' : `Last used ${lastUsed}`}
      trailing={
        !current && (
          <Button
            label="Sign out"
            aria-label={`Sign out ${deviceName}`}
            variant="text"
            disabled={signOut.isPending}
            onPress={() => signOut.mutate()}
          />
        )
      }
    />
  );
}
