import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { formatDate } from '@/core/model/display';
import { findJobs } from '@/core/rules/business/find-jobs';
import { ListGroup, ListRow, Section, SPACE } from '@/design';
import { openClient, openJob } from '@/navigation/open-job';
import { useSource } from '@/providers/journal';

/** The clients and orders that a search finds, if it finds any. */
export function useJobMatches(text = ''): ReactNode {
  const { items } = useSource();
  const { data } = useQuery({
    queryKey: ['items', 'job-search', text],
    queryFn: () => items && findJobs(items, text),
    enabled: !!text && !!items,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  if (!text || !data || data.clients.length + data.jobs.length === 0) return null;
  return (
    <Section title="Clients and orders" style={{ paddingTop: SPACE.lg }}>
      <ListGroup>
        {data.clients.map(({ id, name }) => (
          <ListRow
            key={id}
            strong
            icon="business-outline"
            label={name}
            detail="All their jobs"
            onPress={() => openClient(id)}
          />
        ))}
        {data.jobs.map(({ job, client }) => (
          <ListRow
            key={job.id}
            strong
            icon="briefcase-outline"
            label={`Order ${job.orderNumber}`}
            detail={[client?.name, formatDate(job.date)].filter(Boolean).join(' · ')}
            onPress={() => openJob(job.id)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
