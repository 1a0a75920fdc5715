import { statesOf } from '@/core/model/commissions';
import { stateName } from '@/core/rules/commission';
import { dutiesInWords } from '@/core/rules/states';
import { ListRow } from '@/design';
import { useCommissions } from '@/providers/commissions';

interface StateDutyRowProps {
  duty: keyof ReturnType<typeof dutiesInWords>;
  label: string;
  /** For a state where no rule was found. */
  otherwise: string;
}

/** One for each state whose entries the journal may hold. */
export function StateDutyRow({ duty, label, otherwise }: StateDutyRowProps) {
  return statesOf(useCommissions()).map((state) => (
    <ListRow
      key={state}
      icon="library-outline"
      label={`${label} in ${stateName({ state })}`}
      detail={dutiesInWords(state)[duty] || otherwise}
    />
  ));
}
