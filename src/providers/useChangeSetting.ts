import { explain } from '@/core/errors';
import type { SettingName, Settings } from '@/core/model/settings';
import { useToast } from '@/design';

import { useJournal } from './journal';

type Change<Value> = (current: Value | undefined) => Value;

/** Changes run in turn, each on the result of the last. A failure is shown, and resolves to false. */
export function useChangeSetting<Name extends SettingName>(name: Name) {
  const journal = useJournal();
  const toast = useToast();
  return async (change: Change<Settings[Name]>): Promise<boolean> => {
    try {
      await journal.changeSettings((current: Partial<Settings>) => ({ [name]: change(current[name]) }));
      return true;
    } catch (error) {
      toast(`Not saved. ${explain(error)}`, { failed: true });
      return false;
    }
  };
}
