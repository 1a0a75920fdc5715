import { OFFICE } from '@/core/model/office';
import { stateName } from '@/core/rules/commission';
import { dutiesOf } from '@/core/rules/states/duties';
import { Banner } from '@/design';
import { useListedCommissions } from '@/providers/commissions';
import { useItem } from '@/providers/items';
import { useSource } from '@/providers/journal';

/** Shows only where a state being printed wants something on the title page that the notary has not given. */
export function TitlePageBanner({ commission }: { commission?: string }) {
  const source = useSource();
  const wanting = useListedCommissions().find(
    ({ id, state }) => dutiesOf(state).titlePage && [undefined, id, state].includes(commission),
  );
  const office = useItem(OFFICE, source.notaryId);
  if (!source.items || !wanting || !office.isSuccess || office.data?.signature) return null;
  return (
    <Banner
      message={`${stateName(wanting)} wants your office address and signature on the title page. Add them in the app, under Title page in Settings.`}
    />
  );
}
