import { useSubmission } from '@/components/fields/useSubmission';
import { formatDate, localDateOf } from '@/core/model/display';
import { Banner, useToast } from '@/design';
import { useSession, useSessionStatus } from '@/providers/account';
import { usePhone } from '@/providers/services';
import { useShowFailure } from '@/providers/useShowFailure';

export function DeletionBanner() {
  const { clock } = usePhone();
  const { cancelDeletion } = useSession();
  const { deleteAt, deleted } = useSessionStatus();
  const toast = useToast();
  const showFailure = useShowFailure();
  const keep = useSubmission(() =>
    cancelDeletion().then(() => toast('Your account will be kept'), showFailure),
  );
  if (!deleteAt || deleted) return null;

  const day = formatDate(localDateOf(deleteAt, clock.utcOffsetMinutes(new Date(deleteAt))));
  return (
    <Banner
      tone="danger"
      title={`Your account will be deleted on ${day}`}
      message="Export an archive of your journal before then."
      action={{ label: 'Keep my account', onPress: keep.submit }}
    />
  );
}
