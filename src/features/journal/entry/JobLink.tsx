import { useClients } from '@/components/jobs/useClients';
import { JOB } from '@/core/model/business';
import { ListGroup, ListRow } from '@/design';
import { openJob } from '@/navigation/open-job';
import { useItem } from '@/providers/items';
import { useJournalIfPhone } from '@/providers/journal';

/** Leads to what is kept beside the entry. */
export function JobLink({ id }: { id: string }) {
  const { data: job } = useItem(JOB, id);
  const client = useClients()?.of(job ?? {});
  if (!useJournalIfPhone() && !job) return null;
  return (
    <ListGroup>
      <ListRow
        icon="briefcase-outline"
        label={client ? 'Invoice and payments' : 'Receipt, client and miles'}
        detail={[client?.name, job?.orderNumber && `Order ${job.orderNumber}`].filter(Boolean).join(' · ')}
        onPress={() => openJob(id)}
      />
    </ListGroup>
  );
}
