import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { commonText } from '../../../i18n/common';
import { savedText } from '../../../i18n/q-list';
import { getErrorMessage } from '../../../lib/errors';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Notice } from '../../ui/Notice';

/** Says why the note is not saved, and asks before the screen closes. */
export function NoteFailure({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));
  return (
    <>
      <Notice tone="bad" title={savedText.noteFailedTitle} message={getErrorMessage(error)}>
        <Button variant="plain" size="small" label={commonText.retry} onPress={onRetry} />
      </Notice>
      {blockedAction && (
        <Dialog
          title={savedText.noteFailedTitle}
          message={savedText.noteLeaveMessage}
          confirmLabel={savedText.noteLeave}
          isDestructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}
