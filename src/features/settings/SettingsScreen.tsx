import { router } from 'expo-router';
import { useState } from 'react';

import { describeAccess } from '@/core/account/subscription/describe-access';
import { PAIRED_READER } from '@/core/capture/reader/pairing';
import { commissionIn, type HeldCommission } from '@/core/model/commissions';
import { formatCount, formatDate } from '@/core/model/display';
import { stateName } from '@/core/rules/commission';
import { dutiesOf } from '@/core/rules/states';
import { Avatar, Button, ListGroup, ListRow, Screen, Section } from '@/design';
import { useSignOut } from '@/features/account/auth/useSignOut';
import { CommissionBanner } from '@/features/account/CommissionBanner';
import { LockSwitchRow } from '@/features/account/security/LockSwitchRow';
import { useAccess } from '@/features/account/subscription/useSubscription';
import { AddressSheet } from '@/features/account/support/AddressSheet';
import { SupportRows } from '@/features/account/support/SupportRows';
import { useSessionStatus } from '@/providers/account';
import { useCommissions } from '@/providers/commissions';
import { useDeviceValue, useSetting } from '@/providers/journal';
import { usePhone } from '@/providers/services';

const open = (path: string) => () => router.navigate(path);

function describeCommission({ state, commissionNo, commissionExpiry, closed }: HeldCommission): string {
  const through = commissionExpiry && `· Through ${formatDate(commissionExpiry)}`;
  return [state, commissionNo, closed ? '· Closed' : through].filter(Boolean).join(' ');
}

const fieldsOn = ({ template }: HeldCommission) =>
  `${formatCount(template.filter(({ enabled }) => enabled).length, 'field')} on`;

export function SettingsScreen() {
  const { build } = usePhone();
  const { email, emailConfirmed } = useSessionStatus();
  const held = useCommissions();
  const commission = commissionIn(held);
  const current = held.filter((one) => (held.some((other) => other.open) ? one.open : one.leads));
  const packages = useSetting('packages')?.length;
  const reader = useDeviceValue(PAIRED_READER);
  const access = useAccess();
  const signOut = useSignOut();
  const [showingWebAccess, setShowingWebAccess] = useState(false);

  return (
    <Screen title="Settings">
      <CommissionBanner />
      {commission && (
        <ListGroup>
          <ListRow
            strong
            aria-label={`Profile and commission, ${commission.fullName}`}
            leading={<Avatar name={commission.fullName} />}
            label={commission.fullName}
            detail={`${current.map(current.length > 1 ? stateName : describeCommission).join(' · ')}\n${email}`}
            onPress={open('/settings/profile')}
          />
        </ListGroup>
      )}

      <Section title="Recording">
        <ListGroup>
          {current.map((one) => (
            <ListRow
              key={one.id}
              icon="options-outline"
              label="Template"
              value={current.length > 1 ? stateName(one) : fieldsOn(one)}
              onPress={open(`/settings/template?state=${one.state}`)}
            />
          ))}
          <ListRow
            icon="albums-outline"
            label="Packages"
            value={packages ? `${packages} saved` : undefined}
            onPress={open('/settings/packages')}
          />
          <ListRow
            icon="finger-print"
            label="Thumbprint reader"
            value={reader && 'Paired'}
            onPress={open('/settings/reader')}
          />
          {current.map((one) => (
            <ListRow
              key={one.id}
              icon="library-outline"
              label="State rules"
              value={stateName(one)}
              onPress={open(`/settings/state?state=${one.state}`)}
            />
          ))}
        </ListGroup>
      </Section>

      <Section title="Your journal">
        <ListGroup>
          <ListRow
            icon="shield-checkmark-outline"
            label="Check journal"
            detail="Confirm that nothing has changed"
            onPress={open('/settings/check')}
          />
          {held.some(({ state }) => dutiesOf(state).titlePage) && (
            <ListRow
              icon="book-outline"
              label="Title page"
              detail="Your office address and signature"
              onPress={open('/settings/title-page')}
            />
          )}
          <ListRow
            icon="file-tray-outline"
            label="Requests"
            detail="Copies for the public or a court"
            onPress={open('/requests')}
          />
          <ListRow
            icon="archive-outline"
            label="Export archive"
            detail="A full copy that opens without Sealbook"
            onPress={open('/settings/archive')}
          />
          <ListRow
            icon="time-outline"
            label="Earlier journals"
            detail="Imported files and paper books"
            onPress={open('/settings/earlier-journals')}
          />
          <ListRow
            icon="desktop-outline"
            label="Web access"
            detail="Search and print on a computer"
            onPress={() => setShowingWebAccess(true)}
          />
        </ListGroup>
      </Section>

      <Section title="Security">
        <ListGroup>
          <LockSwitchRow />
          <ListRow
            icon="mail-outline"
            label="Email address"
            detail={emailConfirmed === false ? 'Not confirmed yet' : undefined}
            onPress={open('/settings/email')}
          />
          <ListRow icon="keypad-outline" label="Change password" onPress={open('/settings/password')} />
          <ListRow icon="key-outline" label="New recovery key" onPress={open('/settings/recovery-key')} />
          <ListRow
            icon="phone-portrait-outline"
            label="Signed-in devices"
            onPress={open('/settings/devices')}
          />
          <ListRow
            icon="alert-circle-outline"
            label="Report lost"
            detail="If a phone is lost or stolen"
            onPress={open('/settings/report-lost')}
          />
        </ListGroup>
      </Section>

      <Section title="Plan">
        <ListGroup>
          <ListRow
            icon="card-outline"
            label="Subscription"
            detail={access && describeAccess(access)}
            onPress={open('/paywall')}
          />
        </ListGroup>
      </Section>

      <Section title="Contact support">
        <SupportRows />
      </Section>

      <ListGroup>
        <ListRow icon="eye-off-outline" label="Privacy" onPress={open('/settings/privacy')} />
        <ListRow icon="trash-outline" label="Delete account" onPress={open('/settings/delete-account')} />
      </ListGroup>

      <Button label="Sign out" variant="tinted" icon="log-out-outline" onPress={() => void signOut()} />

      {showingWebAccess && (
        <AddressSheet
          title="Web access"
          message="Open this address in a browser and sign in with the same email and password. There you can search and print every synced entry, but change nothing."
          address={build.viewerUrl}
          onClose={() => setShowingWebAccess(false)}
        />
      )}
    </Screen>
  );
}
