import { reordered } from '@/components/reorder/reordered';
import { withChanges } from '@/core/model/items/values';
import type { DocumentPackage } from '@/core/model/settings';
import { useToast } from '@/design';
import { useSetting } from '@/providers/journal';
import { useChangeSetting } from '@/providers/useChangeSetting';

export const idOfPackage = ({ id }: DocumentPackage): string => id;

const withPackage = (packages: DocumentPackage[], saved: DocumentPackage, opened?: DocumentPackage) =>
  packages.some(({ id }) => id === saved.id)
    ? packages.map((other) => (other.id === saved.id ? withChanges(other, opened, saved) : other))
    : [...packages, saved];

export function usePackages() {
  const packages = useSetting('packages') ?? [];
  const change = useChangeSetting('packages');
  const toast = useToast();

  async function remove(removed: DocumentPackage) {
    const order = packages.map(idOfPackage);
    const undo = () => change((current = []) => reordered(withPackage(current, removed), order, idOfPackage));
    if (await change((current = []) => current.filter(({ id }) => id !== removed.id))) {
      toast('Package deleted', { action: { label: 'Undo', onPress: undo } });
    }
  }

  return {
    packages,
    remove,
    save: (saved: DocumentPackage, opened?: DocumentPackage) =>
      change((current = []) => withPackage(current, saved, opened)),
    reorder: (ids: string[]) => change((current = []) => reordered(current, ids, idOfPackage)),
  };
}
