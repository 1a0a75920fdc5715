import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import { formOf, readForm } from '@/core/packages/package-form';
import { useToast } from '@/design';
import { useFormExit } from '@/features/fields/useFormExit';
import { useServices } from '@/providers/services';

import { usePackages } from './usePackages';

/** An id that no package has starts a new one. */
export function usePackageForm(openedId: string) {
  const { cryptography } = useServices();
  const { packages, save } = usePackages();
  const toast = useToast();

  const [start] = useState(() => {
    const saved = packages.find(({ id }) => id === openedId);
    return { isNew: !saved, id: saved?.id ?? cryptography.randomId(), form: formOf(saved) };
  });
  const [form, setForm] = useState(start.form);
  const [stage, setStage] = useState<'editing' | 'refused' | 'saving' | 'saved'>('editing');
  const { content, errors } = readForm(
    form,
    packages.filter(({ id }) => id !== start.id),
  );

  useFormExit({ changed: !shallow(form, start.form), saved: stage === 'saved' });

  async function submit() {
    const problem = errors.name ?? errors.documents;
    setStage(problem ? 'refused' : 'saving');
    // The field at fault may be scrolled out of sight.
    if (problem) toast(problem, { failed: true });
    else setStage((await save({ id: start.id, ...content })) ? 'saved' : 'editing');
  }

  return {
    isNew: start.isNew,
    form,
    setForm,
    errors: stage === 'refused' ? errors : undefined,
    saving: stage === 'saving' || stage === 'saved',
    submit,
  };
}
