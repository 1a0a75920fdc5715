import type { IdCheck } from '@/core/model/vocabulary';
import { Banner } from '@/design';

const WHY_NOT = {
  mismatch: 'It doesn’t match the DMV’s signature in it.',
  missing: 'A California card of this date usually has the DMV’s signature in it.',
};

export function IdCheckBanner({ idCheck }: { idCheck?: IdCheck }) {
  if (!idCheck) return null;
  if (idCheck === 'signed')
    return <Banner tone="success" icon="shield-checkmark" title="Barcode signed by California’s DMV" />;
  return (
    <Banner
      tone="warning"
      icon="shield-outline"
      title="The barcode could not be confirmed"
      message={`${WHY_NOT[idCheck]} Compare the name, number and dates with the front, and tilt the card to see its security images. If in doubt, ask for another ID.`}
    />
  );
}
