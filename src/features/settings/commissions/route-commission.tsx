import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType } from 'react';

import { commissionIn, type HeldCommission } from '@/core/model/commissions';
import { useCommissions } from '@/providers/commissions';

export interface AboutCommission {
  commission: HeldCommission;
}

/** Makes a route's screen of one about the commission with its `id`, that of its `state`, or else the leading one. */
export const forCommission = (About: ComponentType<AboutCommission>) =>
  function CommissionRoute() {
    const { id, state } = useLocalSearchParams<{ id?: string; state?: string }>();
    const held = useCommissions();
    const found = id ? held.find((one) => one.id === id) : commissionIn(held, state);
    // One that has just been removed stays until its screen has gone.
    const [opened] = useState(found);
    const commission = found ?? opened;
    return commission ? <About commission={commission} /> : <Redirect href="/settings/profile" />;
  };
