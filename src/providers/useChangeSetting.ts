import { useMutation } from '@tanstack/react-query';

import { explain } from '@/core/errors';
import type { SettingName, Settings } from '@/core/model/settings';
import { useToast } from '@/design';

import { useJournal } from './journal';

type Change<Value> = (current: Value | undefined) => Value;

/** Changes run in turn, each on the result of the last. A failure is shown, and resolves to false. */
export function useChangeSetting<Name extends SettingName>(name: Name) {
  const journal = useJournal();
  const toast = useToast();
  const { mutateAsync } = useMutation({
    scope: { id: `setting-${name}` },
    mutationFn: (change: Change<Settings[Name]>) =>
      journal.saveSetting(name, change(journal.settings.getState()[name])),
    onError: (error) => toast(`Not saved. ${explain(error)}`, { failed: true }),
  });
  return (change: Change<Settings[Name]>): Promise<boolean> =>
    mutateAsync(change).then(
      () => true,
      () => false,
    );
}
