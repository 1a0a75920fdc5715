import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { HeldCommission, ListedCommission } from '@/core/model/commissions';
import type { OwnChoices } from '@/core/model/filters';
import { commissionChoices } from '@/core/rules/commission';

import { useJournal, useSource } from './journal';

/** Past and present, oldest first. Never empty once Setup is done. */
export const useCommissions = (): HeldCommission[] => useStore(useJournal().settings, ({ held }) => held);

/** The same without templates, for what the viewer shares. Empty until it has loaded. */
export function useListedCommissions(): ListedCommission[] {
  const source = useSource();
  return useQuery({ queryKey: ['items', 'commissions'], queryFn: () => source.commissions() }).data ?? [];
}

export const useOwnChoices = () =>
  ({ commission: commissionChoices(useListedCommissions()) }) satisfies OwnChoices;
