import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { Page, PageScrollView } from '../components/ui/Page';
import { ErrorView } from '../components/ui/QueryView';
import { useAppServices } from '../hooks/use-services';

export function FailureScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  // The router hides the splash screen once it mounts, which a failed start never reaches.
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Page>
      <PageScrollView>
        <ErrorView error={error} onRetry={onRetry} />
      </PageScrollView>
    </Page>
  );
}

export function RootErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { reportError } = useAppServices();
  useEffect(() => reportError(error), [error, reportError]);
  return <FailureScreen error={error} onRetry={retry} />;
}
