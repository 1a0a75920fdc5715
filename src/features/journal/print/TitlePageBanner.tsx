import { useQuery } from '@tanstack/react-query';

import { OFFICE } from '@/core/model/office';
import { stateName } from '@/core/output/print/commission';
import { dutiesOf } from '@/core/rules/states/duties';
import { Banner } from '@/design';
import { useItem } from '@/providers/items';
import { useSource } from '@/providers/journal';

/** Shows only where the state wants something on the title page that the notary has not given. */
export function TitlePageBanner() {
  const source = useSource();
  const { data: notary } = useQuery({
    queryKey: ['commission'],
    gcTime: 0,
    queryFn: async () => (await source.commission()) ?? null,
  });
  const office = useItem(OFFICE, source.notaryId);
  const wanted = source.items && notary && dutiesOf(notary.state).titlePage;
  if (!wanted || !office.isSuccess || office.data?.signature) return null;
  return (
    <Banner
      message={`${stateName(notary)} wants your office address and signature on the title page. Add them in the app, under Title page in Settings.`}
    />
  );
}
