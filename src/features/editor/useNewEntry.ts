import { useRecordingGate } from '@/features/subscription/useRecordingGate';
import { useServices } from '@/providers/services';

import { useOpenEditor } from './useOpenEditor';

/** Opens the editor on a fresh id. Nothing is stored until something is entered. */
export function useNewEntry(): () => void {
  const { cryptography } = useServices();
  const mayRecord = useRecordingGate();
  const openEditor = useOpenEditor();
  return () => {
    if (mayRecord()) openEditor(cryptography.randomId());
  };
}
