import { FileSpreadsheet } from 'lucide-react';
import type { ReactNode } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { MessageView } from '../ui/MessageView';

interface UploadProgressProps {
  fileName: string;
  sentFraction: number;
  onCancel: () => void;
}

/** While it is mounted, leaving the page needs a confirmation. */
export function UploadProgress({
  fileName,
  sentFraction,
  onCancel,
}: UploadProgressProps): ReactNode {
  useBeforeUnload((event) => event.preventDefault());
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) => currentLocation.pathname !== nextLocation.pathname,
  );
  const percent = Math.floor(sentFraction * 100);
  const message = percent < 100 ? `Uploading and checking: ${percent}%` : 'Preparing the preview…';

  return (
    <div className="drop-zone">
      <MessageView icon={FileSpreadsheet} title={fileName} message={message}>
        <div role="progressbar" aria-label="Upload" aria-valuenow={percent} className="progress">
          <div style={{ width: `${percent}%` }} />
        </div>
        <Button onClick={onCancel}>Cancel upload</Button>
      </MessageView>
      {blocker.state === 'blocked' && (
        <Dialog
          title="Leave this page?"
          confirmLabel="Leave"
          isDestructive
          onConfirm={blocker.proceed}
          onCancel={blocker.reset}
        >
          <p className="muted">That stops the upload of {fileName}.</p>
        </Dialog>
      )}
    </div>
  );
}
