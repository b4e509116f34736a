import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { AppFrame } from './components/ui/AppFrame';
import { AppServicesContext } from './hooks/use-services';
import { useStartup } from './hooks/use-startup';
import type { Adapters } from './ports/adapters';
import { FailureScreen } from './screens/FailureScreen';

const routes = require.context('./app', true, /\.tsx$/);

/** The whole app. Each entry point renders it with that entry's adapters. */
export function AppRoot({ adapters }: { adapters: Adapters }): ReactNode {
  const { queryClient, services, error, retryStartup } = useStartup(adapters);
  return (
    <AppFrame>
      {!services && error !== null && <FailureScreen error={error} onRetry={retryStartup} />}
      {services && (
        <AppServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <ExpoRoot context={routes} />
          </QueryClientProvider>
        </AppServicesContext>
      )}
    </AppFrame>
  );
}
