import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { needsPurchase, PENDING_PURCHASE, type Access } from '@/core/account/subscription/access';
import { checkOut } from '@/core/account/subscription/checkout';
import { describeAccess } from '@/core/account/subscription/describe-access';
import { explain } from '@/core/errors';
import type { PlanName } from '@/core/formats/wire/subscription';
import { formatCount, formatDate } from '@/core/model/display';
import { toIsoDate } from '@/core/rules/typing/date';
import {
  Banner,
  Button,
  ButtonRow,
  Column,
  FailedState,
  ListGroup,
  ListRow,
  Row,
  Screen,
  SealMark,
  Skeleton,
  Text,
  useToast,
} from '@/design';
import { goBack } from '@/navigation/go-back';
import { useWhileHere } from '@/navigation/useWhileHere';
import { useDeviceValue } from '@/providers/journal';

import { PlanCard } from './PlanCard';
import { useAccess, useSubscriptionPorts, useSubscriptionRefresh } from './useSubscription';
import { SupportRows } from '../support/SupportRows';

export function PaywallScreen() {
  const ports = useSubscriptionPorts();
  const access = useAccess();
  const toast = useToast();
  const refresh = useSubscriptionRefresh();
  const plans = useQuery({ queryKey: ['plans'], queryFn: () => ports.billing.getPlans() });
  const [picked, setPicked] = useState<PlanName>();
  const leave = useWhileHere(goBack);
  const checkout = useMutation({
    mutationFn: (choice: PlanName | 'restore') => checkOut(ports, choice),
    onSuccess(outcome) {
      if (outcome === 'pending') return;
      toast('Your subscription is active');
      leave();
    },
  });

  const unclaimed = !!useDeviceValue(PENDING_PURCHASE) && !checkout.isPending;
  const pending = needsPurchase(access) && unclaimed;
  const selling = needsPurchase(access) && !pending;
  const chosen = picked ?? plans.data?.[0]?.name;
  const restoring = checkout.variables === 'restore';

  const buying = chosen && selling && (
    <>
      {checkout.isError && <Banner tone="warning" message={explain(checkout.error)} />}
      <ButtonRow>
        <Button
          label="Restore purchase"
          variant="text"
          disabled={checkout.isPending}
          busy={checkout.isPending && restoring}
          onPress={() => checkout.mutate('restore')}
        />
        <Button
          fill
          label="Subscribe"
          disabled={checkout.isPending}
          busy={checkout.isPending && !restoring}
          onPress={() => checkout.mutate(chosen)}
        />
      </ButtonRow>
    </>
  );
  const checking = (
    <>
      {refresh.isError && <Banner tone="warning" message={explain(refresh.error)} />}
      <Button
        label={pending ? 'Try again' : 'Check my subscription'}
        variant="tinted"
        busy={refresh.isFetching}
        onPress={() => void refresh.refetch()}
      />
    </>
  );

  function offer() {
    if (plans.isPending) return <Skeleton cards={1} />;
    if (plans.isError) {
      return (
        <FailedState
          title="The store can’t be reached"
          message="Check your connection and try again."
          onRetry={() => void plans.refetch()}
        />
      );
    }
    if (!chosen) {
      return (
        <Column>
          <Banner
            title="Subscribe through support"
            message="No app store is connected yet, so you can’t subscribe in the app. Contact us and we’ll set it up for you."
          />
          <SupportRows />
        </Column>
      );
    }
    return (
      <Column gap="sm">
        <Row wrap role="radiogroup" aria-label="Plan" gap="md" align="stretch">
          {plans.data.map((plan) => (
            <PlanCard
              key={plan.name}
              plan={plan}
              selected={plan.name === chosen}
              onSelect={() => setPicked(plan.name)}
            />
          ))}
        </Row>
        <Text variant="supporting" ink="secondary" centered>
          {access?.status === 'trial' &&
            `Your plan starts today, and the ${formatCount(access.daysLeft, 'day')} left in your trial won’t be added to it. `}
          It renews until you change or cancel it in your app store.
        </Text>
      </Column>
    );
  }

  return (
    <Screen
      title="Subscription"
      onBack={goBack}
      narrow
      footer={buying || ((pending || (selling && plans.isSuccess)) && checking)}
    >
      <Column align="center" gap="sm">
        <SealMark />
        <Text level={2} variant="hero" centered>
          {access ? describeAccess(access) : 'Keep recording'}
        </Text>
        {access && !pending && (
          <Text ink="secondary" centered>
            {outlook(access)}
          </Text>
        )}
      </Column>
      {pending && (
        <>
          <Banner
            icon="time-outline"
            title="Your purchase is pending"
            message="The store has it, so there is no need to buy again. This phone keeps trying to tell Sealbook, and your plan works as soon as it gets through."
          />
          <SupportRows />
        </>
      )}
      {selling && offer()}
      <ListGroup>
        {access?.status === 'active' && access.plan && (
          <ListRow
            icon="card-outline"
            label={`Your plan is ${access.plan}`}
            detail="Change or cancel it under Subscriptions in the app store where you bought it. If support set it up, ask them."
          />
        )}
        <ListRow
          icon="infinite"
          label="With a subscription"
          detail="Unlimited entries, ID scans and thumbprints, with or without a signal."
        />
        <ListRow
          icon="book-outline"
          tone="success"
          label="Yours either way"
          detail="View, search, correct, print and export what you have recorded. Your drafts are kept."
        />
      </ListGroup>
    </Screen>
  );
}

function outlook({ status, endsAt, renews }: Access): string {
  if (status === 'expired' && renews)
    return 'If you subscribed on another phone, open Sealbook there before you buy again. It may have renewed.';
  if (status === 'expired') return 'Subscribe to record new entries.';
  const date = formatDate(toIsoDate(new Date(endsAt)));
  return status === 'trial' ? `It ends on ${date}.` : `Paid through ${date}.`;
}
