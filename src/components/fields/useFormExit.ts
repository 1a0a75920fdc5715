import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { goBack } from '@/navigation/go-back';
import { useWhileHere } from '@/navigation/useWhileHere';

import { useDiscardQuestion } from './useDiscardQuestion';

/** Leaves a form's screen once it is saved. Until then, every way of leaving with changes asks first. */
export function useFormExit({
  changed,
  saved,
  onward = goBack,
}: {
  changed: boolean;
  saved: boolean;
  onward?(): void;
}): void {
  const navigation = useNavigation();
  const mayDiscard = useDiscardQuestion();
  const leave = useWhileHere(onward);
  usePreventRemove(changed && !saved, async ({ data }) => {
    if (await mayDiscard()) navigation.dispatch(data.action);
  });
  // Leaves only after the render that lifts the guard above.
  useEffect(() => {
    if (saved) leave();
  }, [saved, leave]);
}
