import { useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useFormExit } from '@/components/fields/useFormExit';
import { formOf, readForm } from '@/core/rules/packages/package-form';
import type { TextFieldHandle } from '@/design';
import { useServices } from '@/providers/services';

import { usePackages } from './usePackages';

/** An id that no package has starts a new one. */
export function usePackageForm(openedId: string) {
  const { cryptography } = useServices();
  const { packages, save } = usePackages();
  const nameField = useRef<TextFieldHandle>(null);
  const documentsField = useRef<TextFieldHandle>(null);

  const [start] = useState(() => {
    const saved = packages.find(({ id }) => id === openedId);
    return { saved, id: saved?.id ?? cryptography.randomId(), form: formOf(saved) };
  });
  const [form, setForm] = useState(start.form);
  const [stage, setStage] = useState<'editing' | 'refused' | 'saving' | 'saved'>('editing');
  const { content, errors } = readForm(
    form,
    packages.filter(({ id }) => id !== start.id),
  );

  useFormExit({ changed: !shallow(form, start.form), saved: stage === 'saved' });

  async function submit() {
    const atFault = (errors.name && nameField) || (errors.documents && documentsField);
    setStage(atFault ? 'refused' : 'saving');
    if (atFault) atFault.current?.focus();
    else setStage((await save({ id: start.id, ...content }, start.saved)) ? 'saved' : 'editing');
  }

  return {
    isNew: !start.saved,
    form,
    setForm,
    nameField,
    documentsField,
    errors: stage === 'refused' ? errors : undefined,
    saving: stage === 'saving' || stage === 'saved',
    submit,
  };
}
