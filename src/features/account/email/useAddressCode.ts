import { awaitedCode, codeSentTo, stillAwaitedAt, type AwaitedCode } from '@/core/account/awaited-code';
import { readEmail } from '@/core/account/credentials';
import type { DeviceValue } from '@/core/model/journal';
import { useSession } from '@/providers/account';
import { useDeviceValue } from '@/providers/journal';
import { usePhone } from '@/providers/services';
import { useShowFailure } from '@/providers/useShowFailure';

const AWAITED: DeviceValue<AwaitedCode> = { name: 'address-code', schema: awaitedCode };

/** `sentTo` is set while it is time to enter the code. */
export function useAddressCode() {
  const { clock } = usePhone();
  const { mailAddressCode, journal } = useSession();
  const showFailure = useShowFailure();
  return {
    sentTo: stillAwaitedAt(useDeviceValue(AWAITED), clock),
    async send(email: string) {
      await mailAddressCode(email);
      await journal.device.write(AWAITED, codeSentTo(readEmail(email), clock));
    },
    forget: () => void journal.device.write(AWAITED, undefined).catch(showFailure),
  };
}
