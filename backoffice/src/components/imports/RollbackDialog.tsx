import type { Publication } from '@laneworth/core/imports';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { rollBackPublication } from '../../api/imports';
import { Dialog } from '../ui/Dialog';
import { useToast } from '../ui/Toast';

interface RollbackDialogProps {
  publication: Publication;
  onClose: () => void;
}

export function RollbackDialog({ publication, onClose }: RollbackDialogProps): ReactNode {
  const { id, fileName, summary } = publication;
  const showToast = useToast();
  const mutation = useMutation({
    mutationFn: () => rollBackPublication(id),
    onSuccess() {
      showToast({ tone: 'good', title: `Rolled back ${fileName}` });
      onClose();
    },
  });
  return (
    <Dialog
      title={`Roll back ${fileName}?`}
      confirmLabel="Roll back"
      isDestructive
      isBusy={mutation.isPending}
      error={mutation.error}
      onConfirm={mutation.mutate}
      onCancel={onClose}
    >
      <strong>{summary}</strong>
      <p className="muted">
        The data returns to what it was before this file, and phones follow at their next sync. To
        bring the file back, upload it again.
      </p>
    </Dialog>
  );
}
