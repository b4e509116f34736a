import { JOB_ROLE_LABELS } from '@laneworth/core/accounts';
import { getRegionName } from '@laneworth/core/regions';
import Constants from 'expo-constants';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { DeleteAccountButton } from '../components/account/AccountButtons';
import { SyncSettings } from '../components/settings/SyncSettings';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Dialog } from '../components/ui/Dialog';
import { Icon } from '../components/ui/Icon';
import { IconRing } from '../components/ui/IconRing';
import { layout } from '../components/ui/layout';
import { LedgerRow } from '../components/ui/LedgerRow';
import { PageScrollView, TabPage } from '../components/ui/Page';
import { PickerSheet } from '../components/ui/PickerSheet';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { useApprovedAccount } from '../hooks/use-account';
import { useDefaultState, usePreference } from '../hooks/use-preferences';
import { useAppServices } from '../hooks/use-services';
import { accountText } from '../i18n/account';
import { settingsText } from '../i18n/settings';
import { REGION_CHOICES } from '../lib/choices';

function SettingsSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={layout.tightStack}>
      <Text variant="label" tone="muted" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

function AccountCard(): ReactNode {
  const { user, profile } = useApprovedAccount();
  return (
    <Card style={[layout.row, layout.stack]}>
      <IconRing name="person-outline" size={56} />
      <View style={layout.fill}>
        <Text variant="section">{profile.fullName}</Text>
        <Text variant="caption" tone="muted">
          {JOB_ROLE_LABELS[profile.role]} · {profile.dealershipName}
        </Text>
        <Text variant="caption" tone="muted">
          {settingsText.formatLicense(profile.licenseNumber)}
        </Text>
        <Text variant="caption" tone="muted">
          {user.email}
        </Text>
      </View>
    </Card>
  );
}

function DefaultsCard(): ReactNode {
  const defaultState = useDefaultState();
  const [, setDefaultState] = usePreference('defaultState');
  const [isPicking, setIsPicking] = useState(false);
  const stateName = getRegionName(defaultState);
  return (
    <Card isLedger>
      <Touchable
        label={`${settingsText.defaultState}, ${stateName}`}
        onPress={() => setIsPicking(true)}
      >
        <LedgerRow isFirst label={settingsText.defaultState} value={stateName}>
          <Icon name="chevron-down" tone="muted" size={18} />
        </LedgerRow>
      </Touchable>
      <LedgerRow label={settingsText.units} value={settingsText.miles} />
      {isPicking && (
        <PickerSheet
          title={settingsText.defaultState}
          choices={REGION_CHOICES}
          value={defaultState}
          onSelect={setDefaultState}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Card>
  );
}

export function SettingsScreen(): ReactNode {
  const { session } = useAppServices();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <TabPage title={settingsText.title} caption={settingsText.caption}>
      <PageScrollView contentContainerStyle={layout.listContent}>
        <SettingsSection title={settingsText.account}>
          <AccountCard />
        </SettingsSection>
        <SettingsSection title={settingsText.defaults}>
          <DefaultsCard />
        </SettingsSection>
        <SettingsSection title={settingsText.dataSync}>
          <SyncSettings />
        </SettingsSection>
        <View style={layout.tightStack}>
          <Button
            variant="danger"
            icon="log-out-outline"
            label={accountText.signOut}
            onPress={() => setIsSigningOut(true)}
          />
          <DeleteAccountButton />
          <Text variant="caption" tone="muted" isCentered>
            {settingsText.formatVersion(Constants.expoConfig?.version ?? '')}
          </Text>
        </View>
      </PageScrollView>
      {isSigningOut && (
        <Dialog
          title={accountText.signOutTitle}
          message={accountText.signOutMessage}
          confirmLabel={accountText.signOut}
          isDestructive
          onConfirm={session.signOut}
          onCancel={() => setIsSigningOut(false)}
        />
      )}
    </TabPage>
  );
}
