import { ReaderError } from '@/core/capture/reader/faults';
import { explain } from '@/core/errors';
import { Banner } from '@/design';
import { useStrings } from '@/i18n';

import { CameraDeniedError } from './useThumbprintCapture';

export function FaultBanner({ error, onOpenSettings }: { error: unknown; onOpenSettings(): void }) {
  const { faults, askNotary } = useStrings().thumbprint;
  const forSigner = error instanceof ReaderError && faults[error.fault];
  if (forSigner) return <Banner tone="warning" message={forSigner} />;

  const denied =
    error instanceof CameraDeniedError ||
    (error instanceof ReaderError && ['denied', 'location_denied'].includes(error.fault));
  const action = denied ? { label: 'Open settings', onPress: onOpenSettings } : undefined;
  return <Banner tone="warning" title={askNotary} message={explain(error)} action={action} />;
}
