import { router } from 'expo-router';

import { dutiesInWords, rulesOf } from '@/core/rules/states';
import { actsInWords } from '@/core/rules/states/acts';
import { conflictInWords } from '@/core/rules/states/field-rules';
import { remoteRuleInWords } from '@/core/rules/states/remote';
import { Banner, ListGroup, ListRow, Screen } from '@/design';
import { goBack } from '@/navigation/go-back';

import { StateSummary } from './StateSummary';
import { Topics } from './Topics';
import { useOfferPreset } from './useOfferPreset';
import { forCommission, type AboutCommission } from '../commissions/route-commission';

const ACTS = {
  allowed: { label: 'Acts you may perform', icon: 'ribbon-outline' },
  remote: { label: 'Remote acts', icon: 'videocam-outline' },
} as const;

const DUTIES = {
  titlePage: { label: 'Its title page', icon: 'document-text-outline' },
  copies: { label: 'If someone asks for a copy', icon: 'copy-outline' },
  loss: { label: 'If it is lost or stolen', icon: 'shield-outline' },
  leaving: { label: 'When you leave office', icon: 'exit-outline' },
  death: { label: 'If a notary dies', icon: 'archive-outline' },
} as const;

export const StateRulesScreen = forCommission(StateRules);

function StateRules({ commission }: AboutCommission) {
  const code = commission.state;
  const conflict = conflictInWords(code, commission.template);
  const offerPreset = useOfferPreset(commission);
  return (
    <Screen
      title={`${rulesOf(code)?.name ?? 'State'} rules`}
      onBack={goBack}
      footer={
        conflict && (
          <Banner
            tone="warning"
            message="Your template goes against these rules."
            action={{ label: 'Review', onPress: offerPreset }}
          />
        )
      }
    >
      <StateSummary code={code}>
        <Topics
          title="Notarial acts"
          topics={ACTS}
          words={{ allowed: actsInWords(code), remote: remoteRuleInWords(code) }}
        />
        <Topics title="Looking after the journal" topics={DUTIES} words={dutiesInWords(code)} />
      </StateSummary>
      <ListGroup>
        <ListRow
          icon="options-outline"
          label="Edit your template"
          onPress={() => router.navigate(`/settings/template?state=${code}`)}
        />
        <ListRow
          icon="map-outline"
          label="Add another state"
          onPress={() => router.navigate('/settings/commissions/add')}
        />
      </ListGroup>
    </Screen>
  );
}
