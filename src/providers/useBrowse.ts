import { useToast } from '@/design';

import { usePhone } from './services';

/** Opens an official page, or shows its address where the phone cannot. */
export function useBrowse(): (url: string) => Promise<void> {
  const { handoff } = usePhone();
  const toast = useToast();
  return (url) => handoff.browse(url).catch(() => toast(`Couldn’t open ${url}`, { failed: true }));
}
