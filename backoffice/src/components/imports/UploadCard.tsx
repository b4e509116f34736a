import type { ImportKind, ImportPreview } from '@laneworth/core/imports';
import type { ReactNode } from 'react';
import { FileRefusal } from '../../api/http-client';
import { useUpload } from '../../hooks/use-upload';
import { Card } from '../ui/Card';
import { ErrorNotice } from '../ui/Notice';
import { DropZone } from './DropZone';
import { ProblemList } from './ProblemList';
import { UploadProgress } from './UploadProgress';

interface UploadCardProps {
  kind: ImportKind;
  onStaged: (preview: ImportPreview) => void;
}

export function UploadCard({ kind, onStaged }: UploadCardProps): ReactNode {
  const { fileName, isUploading, sentFraction, error, startUpload, cancelUpload } = useUpload(
    kind,
    onStaged,
  );
  return (
    <Card title="Upload a file">
      {error instanceof FileRefusal ? (
        <ProblemList fileName={fileName} problems={error.problems} />
      ) : (
        <ErrorNotice error={error} />
      )}
      {isUploading ? (
        <UploadProgress fileName={fileName} sentFraction={sentFraction} onCancel={cancelUpload} />
      ) : (
        <DropZone onFile={startUpload} />
      )}
    </Card>
  );
}
