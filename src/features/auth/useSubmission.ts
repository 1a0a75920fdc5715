import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { FieldError, type CredentialField } from '@/core/account/credentials';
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

export function useSubmission(action: () => Promise<unknown>): Submission {
  const underWay = useRef(false);
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: () => action(),
    onSettled: () => {
      underWay.current = false;
    },
  });
  return {
    submit() {
      if (underWay.current) return;
      underWay.current = true;
      mutate();
    },
    busy: isPending,
    done: isSuccess,
    errorAt: (field) => (error instanceof FieldError && error.field === field ? error.message : undefined),
    failure: error && !(error instanceof FieldError) ? explain(error) : undefined,
  };
}
