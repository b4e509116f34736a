import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useQList } from '../../hooks/use-q-list';
import { syncText } from '../../i18n/sync';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Says why something has not reached the server, and offers to send it now. */
export function SyncRetryNotice({ title, message }: { title: string; message: string }): ReactNode {
  const retry = useMutation({ mutationFn: useQList().sync.syncNow });
  return (
    <Notice tone="caution" title={title} message={message}>
      <Button
        variant="plain"
        size="small"
        label={syncText.retry}
        isBusy={retry.isPending}
        onPress={retry.mutate}
      />
    </Notice>
  );
}
