import { ApiError } from '@laneworth/core/errors';
import { FileX } from 'lucide-react';
import type { ReactNode } from 'react';
import { usePreview } from '../../api/imports';
import { Button } from '../ui/Button';
import { MessageView } from '../ui/MessageView';
import { QueryView } from '../ui/QueryView';
import { MoversCard } from './MoversCard';
import { PreviewCard } from './PreviewCard';
import { PublishForm } from './PublishForm';

interface StagedUploadProps {
  importId: number;
  onClose: () => void;
}

export function StagedUpload({ importId, onClose }: StagedUploadProps): ReactNode {
  const query = usePreview(importId);
  if (query.error instanceof ApiError && query.error.code === 'not_found') {
    return (
      <MessageView icon={FileX} title="This preview is gone" message={query.error.message}>
        <Button onClick={onClose}>Upload a file</Button>
      </MessageView>
    );
  }
  return (
    <QueryView query={query}>
      {(preview) => (
        <>
          <PreviewCard preview={preview}>
            <PublishForm key={preview.id} preview={preview} onClose={onClose} />
          </PreviewCard>
          <MoversCard movers={preview.values?.movers ?? []} />
        </>
      )}
    </QueryView>
  );
}
