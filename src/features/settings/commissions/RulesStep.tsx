import type { Submission } from '@/components/fields/useSubmission';
import { stateName } from '@/core/rules/commission';
import { Banner, Button, Screen } from '@/design';

import { StateSummary } from '../states/StateSummary';

interface RulesStepProps {
  state: string;
  subtitle: string;
  accept: Submission;
  onBack(): void;
}

/** Comes before any state is taken on. */
export function RulesStep({ state, subtitle, accept, onBack }: RulesStepProps) {
  const footer = (
    <>
      {!!accept.failure && <Banner tone="danger" message={accept.failure} />}
      <Button label="Continue" busy={accept.busy} onPress={accept.submit} />
    </>
  );
  return (
    <Screen
      narrow
      title={`Rules in ${stateName({ state })}`}
      subtitle={subtitle}
      onBack={onBack}
      footer={footer}
    >
      <StateSummary code={state} />
      <Banner message="Your journal starts with fields that follow these rules. You can change them in Settings." />
    </Screen>
  );
}
