import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { usePalette } from '../../hooks/use-theme';
import { commonText } from '../../i18n/common';
import { ConnectionError, getErrorMessage } from '../../lib/errors';
import { Button } from './Button';
import { MessageView } from './MessageView';

/** Local queries finish sooner than this, so they never flash a spinner. */
const SPINNER_DELAY_MS = 400;

export function LoadingView(): ReactNode {
  const palette = usePalette();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isVisible && (
      <ActivityIndicator
        size="large"
        color={palette.accentFill}
        aria-label={commonText.loading}
        style={styles.spinner}
      />
    )
  );
}

export function ErrorView({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const heading =
    error instanceof ConnectionError
      ? ({
          icon: 'cloud-offline-outline',
          tone: 'caution',
          title: commonText.needsConnection,
        } as const)
      : ({ icon: 'alert', tone: 'bad', title: commonText.errorTitle } as const);
  return (
    <MessageView {...heading} message={getErrorMessage(error)}>
      <Button label={commonText.retry} onPress={onRetry} />
    </MessageView>
  );
}

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Chooses between loading, error with retry, and the data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.error) return <ErrorView error={query.error} onRetry={query.refetch} />;
  return query.data === undefined ? <LoadingView /> : children(query.data);
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACE.xl },
});
