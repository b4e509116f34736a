import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { MessageView } from '../../components/ui/MessageView';
import { Page, PageScrollView } from '../../components/ui/Page';
import { useAppServices } from '../../hooks/use-services';
import { accountText } from '../../i18n/account';

export function SuspendedScreen(): ReactNode {
  const { session } = useAppServices();
  return (
    <Page>
      <PageScrollView>
        <MessageView
          icon="lock-closed-outline"
          tone="bad"
          title={accountText.suspendedTitle}
          message={accountText.suspendedMessage}
        />
        <Button size="large" label={accountText.backToSignIn} onPress={session.signOut} />
      </PageScrollView>
    </Page>
  );
}
