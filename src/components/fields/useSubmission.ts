import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { shallow } from 'zustand/shallow';

import { FieldError, type CredentialField } from '@/core/account/field-error';
import { explain } from '@/core/errors';

export interface Submission {
  /** Does nothing while an earlier call is under way. */
  submit(): void;
  busy: boolean;
  done: boolean;
  errorAt(field: CredentialField): string | undefined;
  /** A failure that belongs to no one field. */
  failure?: string;
}

/** A failure shows for as long as `typed` is what it was about. */
export function useSubmission(action: () => Promise<unknown>, typed: string[] = []): Submission {
  const underWay = useRef(false);
  const { mutate, isPending, isSuccess, ...last } = useMutation({
    mutationFn: (_typed: string[]) => action(),
    onSettled: () => {
      underWay.current = false;
    },
  });
  const error = shallow(last.variables, typed) ? last.error : null;
  return {
    submit() {
      if (underWay.current) return;
      underWay.current = true;
      mutate(typed);
    },
    busy: isPending,
    done: isSuccess,
    errorAt: (field) => (error instanceof FieldError && error.field === field ? error.message : undefined),
    failure: error && !(error instanceof FieldError) ? explain(error) : undefined,
  };
}
