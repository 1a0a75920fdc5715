import { useRecordingGate } from '@/features/account/subscription/useRecordingGate';
import { openEditor } from '@/navigation/open-editor';
import { useServices } from '@/providers/services';

/** Opens the editor on a fresh id. Nothing is stored until something is entered. */
export function useNewEntry(how?: 'replace'): () => void {
  const { cryptography } = useServices();
  const mayRecord = useRecordingGate();
  return () => {
    if (mayRecord()) openEditor(cryptography.randomId(), how);
  };
}
