import { router } from 'expo-router';

import { OPEN_REQUESTS, REQUEST, type CopyRequest } from '@/core/rules/requests/request';
import { standingOf } from '@/core/rules/requests/terms';
import { inSentence } from '@/core/rules/states/wording';
import { Banner, Pill } from '@/design';
import { useItems } from '@/providers/items';
import { useToday } from '@/providers/useNow';

const TONES = { answered: 'success', open: 'neutral', soon: 'warning', overdue: 'danger' } as const;

export const openRequest = (id: string): void =>
  router.navigate({ pathname: '/requests/[id]', params: { id } });

export function StandingPill({ request }: { request: CopyRequest }) {
  const { stage, label } = standingOf(request, useToday());
  return <Pill label={label} tone={TONES[stage]} />;
}

/** It names nobody, since a customer may be looking at the Journal. */
export function DueRequestsBanner() {
  const today = useToday();
  const [first, ...others] = (useItems(REQUEST, OPEN_REQUESTS).data?.items ?? [])
    .map((request) => ({ ...request, ...standingOf(request, today) }))
    .filter(({ stage }) => stage !== 'open');
  if (!first) return null;
  const isAlone = others.length === 0;
  return (
    <Banner
      tone="warning"
      message={
        isAlone
          ? `A request for copies is ${inSentence(first.label)}`
          : `${others.length + 1} requests for copies are due`
      }
      action={{
        label: 'Answer',
        onPress: () => (isAlone ? openRequest(first.id) : router.navigate('/requests')),
      }}
    />
  );
}
