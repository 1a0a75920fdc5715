import { useEffect } from 'react';

import { applyTemplateToDrafts } from '@/core/rules/draft/open-draft';
import { useJournal, useSetting } from '@/providers/journal';

/** While mounted, a field that is switched off, here or on another device, leaves every stored draft. */
export function useTemplateOnDrafts(): void {
  const journal = useJournal();
  const template = useSetting('template');
  useEffect(() => {
    // Opening or submitting a draft applies the template too, so a failure here can wait until then.
    if (template) applyTemplateToDrafts(journal).catch(() => undefined);
  }, [journal, template]);
}
