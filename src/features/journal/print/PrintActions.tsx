import { DeliverActions } from '@/components/tasks/DeliverActions';
import { preparePrintout, type PrintRequest } from '@/core/output/print';
import { verifyAddress } from '@/core/output/verify/wording';
import { useSource } from '@/providers/journal';
import { useServices } from '@/providers/services';

interface PrintActionsProps {
  request: PrintRequest;
  onDone(): void;
}

/** The foot of a print sheet. Another choice starts again at the first volume. */
export function PrintActions({ request, onDone }: PrintActionsProps) {
  const source = useSource();
  const { clock, cryptography, build } = useServices();
  return (
    <DeliverActions
      key={JSON.stringify({ ...request, entry: undefined })}
      printable
      make={(report) =>
        preparePrintout(request, {
          source,
          clock,
          cryptography,
          report,
          verifyAt: verifyAddress(build.viewerUrl),
        })
      }
      onPrinted={onDone}
    />
  );
}
