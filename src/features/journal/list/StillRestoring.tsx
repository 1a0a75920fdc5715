import { EmptyState, type Action } from '@/design';
import { useSyncStatus } from '@/providers/journal';

export const useRestoring = (): boolean => useSyncStatus((status) => !!status.restoring);

/** Stands in for whatever would let part of a journal pass for the whole of it. */
export const StillRestoring = ({ action }: { action?: Action }) => (
  <EmptyState
    icon="cloud-download-outline"
    title="Your journal is still restoring"
    message="This phone doesn’t have all of it yet. This opens as soon as it does."
    action={action}
  />
);
