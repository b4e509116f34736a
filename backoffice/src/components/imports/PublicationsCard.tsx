import {
  type ImportKind,
  type Publication,
  ROLLBACK_RETENTION_DAYS,
} from '@laneworth/core/imports';
import { FileClock } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { usePublications } from '../../api/imports';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { MessageView } from '../ui/MessageView';
import { QueryView } from '../ui/QueryView';
import { PublicationRow } from './PublicationRow';
import { RollbackDialog } from './RollbackDialog';

export function PublicationsCard({ kind }: { kind: ImportKind }): ReactNode {
  const query = usePublications(kind);
  const [rollbackTarget, setRollbackTarget] = useState<Publication | null>(null);
  return (
    <Card
      title="Published files"
      caption={`Files can be rolled back one at a time, newest first, for ${ROLLBACK_RETENTION_DAYS} days`}
    >
      <QueryView query={query}>
        {(publications) =>
          publications.length === 0 ? (
            <MessageView
              icon={FileClock}
              title="Nothing published yet"
              message="Upload a file above to start."
            />
          ) : (
            <ul className="ruled-list">
              {publications.map((publication) => (
                <PublicationRow
                  key={publication.id}
                  publication={publication}
                  onRollBack={() => setRollbackTarget(publication)}
                />
              ))}
            </ul>
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button isBusy={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
          Show older
        </Button>
      )}
      {rollbackTarget && (
        <RollbackDialog publication={rollbackTarget} onClose={() => setRollbackTarget(null)} />
      )}
    </Card>
  );
}
