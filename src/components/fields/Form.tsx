import type { ReactNode } from 'react';

import { Banner, Button, Column } from '@/design';

import type { Submission } from './useSubmission';

interface FormProps {
  submitLabel: string;
  submission: Submission;
  destructive?: boolean;
  children: ReactNode;
}

/** Fields, then whatever went wrong, then the button. In a browser it is the real form that password managers look for. */
export function Form({ submitLabel, submission, destructive, children }: FormProps) {
  return (
    <Column role="form" gap="lg">
      {children}
      {!!submission.failure && <Banner tone="danger" message={submission.failure} />}
      <Button
        label={submitLabel}
        variant={destructive ? 'danger' : undefined}
        busy={submission.busy}
        onPress={submission.submit}
      />
    </Column>
  );
}
