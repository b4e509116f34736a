import type { ImportKind } from '@laneworth/core/imports';
import type { ReactNode } from 'react';
import { useSearchParams } from 'react-router';
import { FormatCard } from './FormatCard';
import { PublicationsCard } from './PublicationsCard';
import { StagedUpload } from './StagedUpload';
import { UploadCard } from './UploadCard';

/** The id of a staged upload is in the URL, so that its preview survives a reload or a sign-in. */
export function ImportPanel({ kind }: { kind: ImportKind }): ReactNode {
  const [searchParams, setSearchParams] = useSearchParams();
  const importId = Number(searchParams.get('upload'));
  if (importId) {
    return (
      <StagedUpload importId={importId} onClose={() => setSearchParams({}, { replace: true })} />
    );
  }
  return (
    <>
      <div className="import-columns">
        <UploadCard
          kind={kind}
          onStaged={({ id }) => setSearchParams({ upload: String(id) }, { replace: true })}
        />
        <FormatCard kind={kind} />
      </div>
      <PublicationsCard kind={kind} />
    </>
  );
}
