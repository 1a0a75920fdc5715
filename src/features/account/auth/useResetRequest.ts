import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useSubmission } from '@/components/fields/useSubmission';
import { readEmail } from '@/core/account/credentials';
import { useAccount } from '@/providers/account';

const queryKey = ['reset-awaited'];

/** The address at which a reset code is waiting, even after a restart. */
export const useResetAwaited = () =>
  useQuery({ queryKey, queryFn: useAccount().resetAwaited, gcTime: 0 }).data;

/** `sentTo` is set while it is time to enter the code. */
export function useResetRequest(email: string) {
  const account = useAccount();
  const queries = useQueryClient();
  const awaited = useResetAwaited();
  const [sentTo = awaited, setSentTo] = useState<string | null>();
  const goOn = async () => setSentTo(readEmail(email));
  async function send() {
    await account.requestReset(email);
    await Promise.all([goOn(), queries.invalidateQueries({ queryKey })]);
  }
  return {
    sentTo,
    request: useSubmission(send, [email]),
    haveCode: useSubmission(goOn, [email]),
    startOver: () => setSentTo(null),
  };
}
