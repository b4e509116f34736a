import { formatModelName } from '@laneworth/core/vehicles';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useQList } from '../../hooks/use-q-list';
import { qListText } from '../../i18n/q-list';
import type { QListRow } from '../../lib/q-list/rows';
import { Dialog } from '../ui/Dialog';
import { ErrorNotice } from '../ui/Notice';
import { showToast } from '../ui/Toast';

interface DeleteItemsDialogProps {
  rows: readonly QListRow[];
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteItemsDialog({
  rows,
  onDeleted,
  onCancel,
}: DeleteItemsDialogProps): ReactNode {
  const { deleteItems } = useQList();
  const deletion = useMutation({
    mutationFn: () => deleteItems(rows.map(({ id }) => id)),
    onSuccess() {
      showToast(qListText.formatDeleted(rows.length));
      onDeleted();
    },
  });
  return (
    <Dialog
      title={qListText.formatDeleteTitle(rows.map(({ vehicle }) => formatModelName(vehicle)))}
      message={qListText.formatDeleteMessage(rows.reduce((sum, row) => sum + row.mediaCount, 0))}
      confirmLabel={qListText.delete}
      isDestructive
      isBusy={deletion.isPending}
      onConfirm={deletion.mutate}
      onCancel={onCancel}
    >
      <ErrorNotice error={deletion.error} />
    </Dialog>
  );
}
