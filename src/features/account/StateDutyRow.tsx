import { dutiesInWords, rulesOf } from '@/core/rules/states';
import { ListRow } from '@/design';
import { useSetting } from '@/providers/journal';

interface StateDutyRowProps {
  duty: keyof ReturnType<typeof dutiesInWords>;
  label: string;
  /** For a state where no rule was found. */
  otherwise: string;
}

export function StateDutyRow({ duty, label, otherwise }: StateDutyRowProps) {
  const state = useSetting('profile')?.commission.state;
  if (!state) return null;
  return (
    <ListRow
      icon="library-outline"
      label={`${label} in ${rulesOf(state)?.name ?? state}`}
      detail={dutiesInWords(state)[duty] || otherwise}
    />
  );
}
