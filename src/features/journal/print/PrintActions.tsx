import { TaskProgress } from '@/components/tasks/TaskProgress';
import { useLongTask } from '@/components/tasks/useLongTask';
import { explain } from '@/core/errors';
import { preparePrintout, type PrintRequest } from '@/core/output/print';
import type { Printer } from '@/core/ports/output';
import { Banner, Button, Row } from '@/design';
import { useSource } from '@/providers/journal';
import { useServices } from '@/providers/services';

interface PrintActionsProps {
  request: PrintRequest;
  onDone(): void;
}

/** The foot of a print sheet. */
export function PrintActions({ request, onDone }: PrintActionsProps) {
  const source = useSource();
  const { clock, printer } = useServices();
  const { print, sharePdf } = printer;
  const task = useLongTask(async (report, send: Printer['print']) =>
    send(await preparePrintout(request, { source, clock, report })),
  );

  if (task.running) return <TaskProgress progress={task.progress} onCancel={task.cancel} />;
  return (
    <>
      {task.error && <Banner tone="warning" title="Nothing was printed" message={explain(task.error)} />}
      <Row wrap>
        {sharePdf && (
          <Button
            fill
            label="Share PDF"
            icon="share-outline"
            variant="outlined"
            onPress={() => task.start(sharePdf, onDone)}
          />
        )}
        <Button
          fill
          label={sharePdf ? 'Print' : 'Print or save as PDF'}
          icon="print-outline"
          onPress={() => task.start(print, onDone)}
        />
      </Row>
    </>
  );
}
