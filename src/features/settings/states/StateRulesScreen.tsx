import { router } from 'expo-router';

import { rulesOf } from '@/core/rules/states';
import { conflictInWords } from '@/core/rules/states/field-rules';
import { Banner, ListGroup, ListRow, Screen } from '@/design';
import { goBack } from '@/navigation/go-back';
import { useSetting, useStateCode } from '@/providers/journal';

import { StateSummary } from './StateSummary';
import { useOfferPreset } from './useOfferPreset';

export function StateRulesScreen() {
  const code = useStateCode();
  const conflict = conflictInWords(code, useSetting('template') ?? []);
  const offerPreset = useOfferPreset();
  return (
    <Screen
      title={`${rulesOf(code)?.name ?? 'State'} rules`}
      onBack={goBack}
      footer={
        conflict && (
          <Banner
            tone="warning"
            message="Your template goes against these rules."
            action={{ label: 'Review', onPress: () => offerPreset(code) }}
          />
        )
      }
    >
      <StateSummary code={code} />
      <ListGroup>
        <ListRow
          icon="options-outline"
          label="Edit your template"
          onPress={() => router.navigate('/settings/template')}
        />
        <ListRow
          icon="map-outline"
          label="Change your state"
          onPress={() => router.navigate('/settings/profile')}
        />
      </ListGroup>
    </Screen>
  );
}
