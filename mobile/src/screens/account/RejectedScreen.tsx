import { type ReactNode, useState } from 'react';
import { AccountButtons } from '../../components/account/AccountButtons';
import { Button } from '../../components/ui/Button';
import { MessageView } from '../../components/ui/MessageView';
import { Notice } from '../../components/ui/Notice';
import { Page, PageScrollView } from '../../components/ui/Page';
import { useRegisteredAccount, useStatusCheck } from '../../hooks/use-account';
import { accountText } from '../../i18n/account';
import { RegistrationScreen } from './RegistrationScreen';

export function RejectedScreen(): ReactNode {
  const rejectReason = useRegisteredAccount()?.profile.rejectReason;
  const [isCorrecting, setIsCorrecting] = useState(false);
  useStatusCheck();
  if (isCorrecting) return <RegistrationScreen />;

  return (
    <Page>
      <PageScrollView>
        <MessageView
          icon="close"
          tone="bad"
          title={accountText.rejectedTitle}
          message={accountText.rejectedMessage}
        >
          {rejectReason ? (
            <Notice tone="bad" title={accountText.rejectReason} message={rejectReason} />
          ) : null}
        </MessageView>
        <Button
          size="large"
          label={accountText.correctRegistration}
          onPress={() => setIsCorrecting(true)}
        />
        <AccountButtons />
      </PageScrollView>
    </Page>
  );
}
