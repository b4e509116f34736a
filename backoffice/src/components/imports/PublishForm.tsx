import type { Confirmation, ImportPreview } from '@laneworth/core/imports';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { discardUpload, publishUpload } from '../../api/imports';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';
import { useToast } from '../ui/Toast';
import { ConfirmationItem } from './ConfirmationItem';

interface PublishFormProps {
  preview: ImportPreview;
  onClose: () => void;
}

export function PublishForm({ preview, onClose }: PublishFormProps): ReactNode {
  const { id, fileName, confirmations, hasChanges } = preview;
  const showToast = useToast();
  const [accepted, setAccepted] = useState<Partial<Record<Confirmation['code'], boolean>>>({});
  const isConfirmed = confirmations.every(({ code }) => accepted[code]);
  const discard = useMutation({ mutationFn: () => discardUpload(id) });
  const publish = useMutation({
    mutationFn: () => publishUpload(id, isConfirmed),
    onSuccess: (publication) =>
      showToast({ tone: 'good', title: `Published ${fileName}`, message: publication?.summary }),
    // A toast also reaches an administrator who has opened another page meanwhile.
    onError: ({ message }) =>
      showToast({ tone: 'bad', title: `Publishing ${fileName} failed`, message }),
  });

  return (
    <>
      {confirmations.map((confirmation) => (
        <ConfirmationItem
          key={confirmation.code}
          confirmation={confirmation}
          onChange={(isAccepted) => setAccepted({ ...accepted, [confirmation.code]: isAccepted })}
        />
      ))}
      <ErrorNotice error={discard.error} />
      <div className="row end">
        {!isConfirmed && <span className="caption fill">Confirm each point above to publish.</span>}
        <Button
          disabled={publish.isPending}
          isBusy={discard.isPending}
          onClick={() => discard.mutate(undefined, { onSuccess: onClose })}
        >
          {hasChanges ? 'Discard' : 'Done'}
        </Button>
        {hasChanges && (
          <Button
            variant="primary"
            disabled={!isConfirmed || discard.isPending}
            isBusy={publish.isPending}
            onClick={() => publish.mutate(undefined, { onSuccess: onClose })}
          >
            Publish
          </Button>
        )}
      </div>
    </>
  );
}
