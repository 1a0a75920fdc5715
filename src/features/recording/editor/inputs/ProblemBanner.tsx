import { Banner } from '@/design';

import { useProblemAt } from './useSlot';

/** For a problem that belongs to no one control. It takes no room until there is one. */
export function ProblemBanner({ ownerId, about }: { ownerId: string; about: string }) {
  const message = useProblemAt({ ownerId, key: about });
  return !!message && <Banner tone="danger" message={message} />;
}
