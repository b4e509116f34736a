import { JOB_ROLE_LABELS } from '@laneworth/core/accounts';
import { getRegionName } from '@laneworth/core/regions';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AccountButtons } from '../../components/account/AccountButtons';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { LedgerRow } from '../../components/ui/LedgerRow';
import { MessageView } from '../../components/ui/MessageView';
import { ErrorNotice, Notice } from '../../components/ui/Notice';
import { Page, PageScrollView } from '../../components/ui/Page';
import { useRegisteredAccount, useStatusCheck } from '../../hooks/use-account';
import { useAppServices } from '../../hooks/use-services';
import { accountText } from '../../i18n/account';

export function PendingScreen(): ReactNode {
  const { session } = useAppServices();
  const account = useRegisteredAccount();
  const check = useMutation({ mutationFn: session.refreshProfile });
  useStatusCheck();
  if (!account) return null;

  const { profile, user } = account;
  const { summary } = accountText;
  return (
    <Page>
      <PageScrollView>
        <MessageView
          icon="hourglass-outline"
          title={accountText.pendingTitle}
          message={accountText.formatPendingMessage(user.email)}
        />
        <Card isLedger>
          <LedgerRow isFirst label={summary.name} value={profile.fullName} />
          <LedgerRow label={summary.dealership} value={profile.dealershipName} />
          <LedgerRow label={summary.license} value={profile.licenseNumber} />
          <LedgerRow label={summary.state} value={getRegionName(profile.state)} />
          <LedgerRow label={summary.role} value={JOB_ROLE_LABELS[profile.role]} />
        </Card>
        <ErrorNotice error={check.error} />
        {check.isSuccess && <Notice message={accountText.stillPending} />}
        <Button
          size="large"
          icon="refresh"
          label={accountText.checkAgain}
          isBusy={check.isPending}
          onPress={check.mutate}
        />
        <AccountButtons />
      </PageScrollView>
    </Page>
  );
}
