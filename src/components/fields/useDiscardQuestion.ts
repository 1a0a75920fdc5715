import { useConfirm } from '@/design';

/** Asks before typed text is thrown away. */
export function useDiscardQuestion(): () => Promise<boolean> {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: 'Discard your changes?',
      message: 'They have not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      risky: true,
    });
}
