import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AccountButtons } from '../../components/account/AccountButtons';
import { Button } from '../../components/ui/Button';
import { MessageView } from '../../components/ui/MessageView';
import { ErrorNotice, Notice } from '../../components/ui/Notice';
import { Page, PageScrollView } from '../../components/ui/Page';
import { useApprovedAccount } from '../../hooks/use-account';
import { useAppServices } from '../../hooks/use-services';
import { accountText } from '../../i18n/account';

export function SubscriptionScreen({ onChange }: { onChange: () => Promise<unknown> }): ReactNode {
  const { billing } = useAppServices().adapters;
  const { profile } = useApprovedAccount();
  const transaction = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onSuccess: () => onChange(),
  });
  if (!billing) return null;

  const entitlements = billing.getEntitlements(profile);
  return (
    <Page>
      <PageScrollView>
        <MessageView
          icon="card-outline"
          title={accountText.subscriptionTitle}
          message={accountText.subscriptionMessage}
        />
        <ErrorNotice error={transaction.error} />
        {transaction.isSuccess && (
          <Notice tone="caution" message={accountText.noActiveSubscription} />
        )}
        {billing.plans.map(({ id, label }) => (
          <Button
            key={id}
            size="large"
            label={label}
            isDisabled={transaction.isPending}
            onPress={() => transaction.mutate(() => entitlements.purchase(id))}
          />
        ))}
        <Button
          variant="secondary"
          label={accountText.restorePurchase}
          isDisabled={transaction.isPending}
          onPress={() => transaction.mutate(() => entitlements.restore())}
        />
        <AccountButtons />
      </PageScrollView>
    </Page>
  );
}
