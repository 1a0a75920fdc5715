import { stateName, termInWords } from '@/core/rules/commission';
import { WORKING_STATE } from '@/core/rules/draft/commission';
import { ChoiceRow } from '@/design';
import { useCommissions } from '@/providers/commissions';
import { useJournal } from '@/providers/journal';

import { useEditing } from '../editing';

/** Shows only where there is a choice. The draft keeps what the other state's template leaves out. */
export function CommissionRow() {
  const { device } = useJournal();
  const { commission, view, edit, showFailure } = useEditing();
  const offered = useCommissions().filter(({ open, state, id }) =>
    state === commission.state ? id === commission.id : open,
  );
  if (offered.length < 2) return null;

  async function pick(state: string) {
    if (!(await edit((draft) => ({ ...draft, state })))) return;
    view.setState({ problems: [] });
    await device.write(WORKING_STATE, state);
  }

  return (
    <ChoiceRow
      label="Commission"
      options={offered.map((one) => ({
        value: one.state,
        label: stateName(one),
        detail: one.closed ? 'Closed' : termInWords(one),
      }))}
      value={commission.state}
      onChange={(state) => void pick(state).catch(showFailure)}
    />
  );
}
