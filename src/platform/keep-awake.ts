import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

// A browser may refuse, and so does Android once its window is gone. The work goes on regardless.
const ignore = () => undefined;

export function keepAwake(): () => void {
  const tag = `hold-${++holds}`;
  const held = activateKeepAwakeAsync(tag).catch(ignore);
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(ignore);
}
