import { JOB, partId, type Job } from '@/core/model/business';
import type { Item, ItemKind } from '@/core/model/items';
import { useToast } from '@/design';
import { useJournal } from '@/providers/journal';
import { useServices } from '@/providers/services';
import { useShowFailure } from '@/providers/useShowFailure';

/** Saves and deletes for the sheet of an item that was `opened`, or of a new one, which may belong to a job. */
export function useItemSheet<Value extends Item>(kind: ItemKind<Value>, opened?: Value) {
  const { items } = useJournal();
  const { cryptography } = useServices();
  const toast = useToast();
  const showFailure = useShowFailure();

  async function onSave(values: Omit<Value, 'id'>, job?: Job) {
    if (job && !(await items.find(JOB, job.id))) await items.save(JOB, job);
    const fresh = cryptography.randomId();
    const id = opened?.id ?? (job ? partId(job.id, fresh) : fresh);
    await items.save(kind, { ...values, id } as Value, opened);
  }

  async function remove(value: Value) {
    await items.remove(kind, [value.id]);
    const undo = () => void items.save(kind, value).catch(showFailure);
    toast(`Deleted the ${kind.name}`, { action: { label: 'Undo', onPress: undo } });
  }

  return { onSave, onDelete: opened && (() => remove(opened)) };
}
