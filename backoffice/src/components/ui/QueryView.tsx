import { CloudOff, LoaderCircle } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { MessageView } from './MessageView';
import { Notice } from './Notice';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Chooses between the loading state, the error with a retry, and the data. */
export function QueryView<Data>({ query, children: renderData }: QueryViewProps<Data>): ReactNode {
  const { data, error } = query;
  const retryButton = <Button onClick={() => query.refetch()}>Try again</Button>;
  if (data !== undefined) {
    return (
      <>
        {error && (
          <Notice
            tone="caution"
            title="This may be out of date"
            message={error.message}
            action={retryButton}
          />
        )}
        {renderData(data)}
      </>
    );
  }
  if (error) {
    return (
      <MessageView icon={CloudOff} title="This did not load" message={error.message}>
        {retryButton}
      </MessageView>
    );
  }
  return (
    <div className="message-view muted" role="status" aria-label="Loading">
      <LoaderCircle size={28} className="spinner" />
    </div>
  );
}
