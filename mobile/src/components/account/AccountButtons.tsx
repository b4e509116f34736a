import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useAppServices } from '../../hooks/use-services';
import { accountText } from '../../i18n/account';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { layout } from '../ui/layout';
import { ErrorNotice } from '../ui/Notice';
import { showToast } from '../ui/Toast';

export function DeleteAccountButton(): ReactNode {
  const { deleteAccount } = useAppServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast(accountText.accountDeleted),
  });

  function closeDialog(): void {
    deletion.reset();
    setIsConfirming(false);
  }

  return (
    <>
      <Button
        variant="plainDanger"
        size="small"
        label={accountText.deleteAccount}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={accountText.deleteAccountTitle}
          message={accountText.deleteAccountMessage}
          confirmLabel={accountText.deleteAccount}
          isDestructive
          isBusy={deletion.isPending}
          onConfirm={deletion.mutate}
          onCancel={closeDialog}
        >
          <ErrorNotice error={deletion.error} />
        </Dialog>
      )}
    </>
  );
}

/** The ways out for a user who is signed in but has no access. */
export function AccountButtons(): ReactNode {
  const { session } = useAppServices();
  return (
    <View style={layout.columns}>
      <View style={layout.fill}>
        <Button
          variant="plain"
          size="small"
          label={accountText.signOut}
          onPress={session.signOut}
        />
      </View>
      <View style={layout.fill}>
        <DeleteAccountButton />
      </View>
    </View>
  );
}
