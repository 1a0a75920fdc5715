import type { Make } from '@/core/output/deliver';
import { Banner, Button, Row } from '@/design';
import { useServices } from '@/providers/services';

import { TaskProgress } from './TaskProgress';
import { useDelivery } from './useDelivery';

export interface DeliverActionsProps {
  make: Make;
  /** `make` gives pages, to be printed or made a PDF, and not a file. */
  printable?: boolean;
  /** The only button for a file in a browser. */
  downloadLabel?: string;
  /** The print dialog has been shown, and there are no volumes to keep track of. */
  onPrinted?(): void;
  /** All of it has gone to a folder, or to a dialog that may only have been closed. */
  onGone?(): void;
}

/** A footer with each way out that the device has, then the progress, then what is known to have happened. */
export function DeliverActions({
  make,
  printable,
  downloadLabel = 'Download',
  onPrinted,
  onGone,
}: DeliverActionsProps) {
  const onPhone = !!useServices().files.share;
  const { running, progress, cancel, outcome, nextVolume, lastVolume, goBack, start } = useDelivery(
    make,
    onPrinted,
    onGone,
  );
  if (running) return <TaskProgress progress={progress} onCancel={cancel} />;

  const printLabel = onPhone ? 'Print' : 'Print or save as PDF';
  const whatIsLeft = nextVolume ? `Volume ${nextVolume} is next.` : `Volume ${lastVolume} was the last.`;
  return (
    <>
      {lastVolume && outcome?.tone !== 'success' ? (
        <Banner
          title="This is long, so it comes in volumes"
          {...outcome}
          message={[outcome?.message, whatIsLeft].filter(Boolean).join(' ')}
          action={{ label: `Go back to volume ${lastVolume}`, onPress: goBack }}
        />
      ) : (
        outcome && <Banner {...outcome} />
      )}
      {onPhone && (
        <Row wrap>
          <Button
            fill
            label={printable ? 'Share PDF' : 'Share'}
            variant="tinted"
            onPress={() => start('share')}
          />
          <Button
            fill
            label="Save to a folder"
            variant={printable ? 'tinted' : 'filled'}
            onPress={() => start('save')}
          />
        </Row>
      )}
      {printable && (
        <Button
          label={nextVolume ? `Print volume ${nextVolume}` : printLabel}
          icon="print-outline"
          onPress={() => start('print')}
        />
      )}
      {!printable && !onPhone && (
        <Button label={downloadLabel} icon="download-outline" onPress={() => start('save')} />
      )}
    </>
  );
}
