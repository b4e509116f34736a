import type { QueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import type { Adapters } from '../ports/adapters';
import { type AppServices, openAppServices } from '../services/app-services';
import { reportUnexpectedError } from '../services/device-services';
import { createQueryClient } from '../services/query-client';

interface Startup {
  queryClient: QueryClient;
  services: AppServices | null;
  error: unknown;
  retryStartup: () => void;
}

/** Opens the databases and restores the session. */
export function useStartup(adapters: Adapters): Startup {
  const { crashReporter } = adapters;
  const [queryClient] = useState(() =>
    createQueryClient((cause) => reportUnexpectedError(crashReporter, cause)),
  );
  const [services, setServices] = useState<AppServices | null>(null);
  const [error, setError] = useState<unknown>(null);

  const openServices = useCallback(() => {
    openAppServices(adapters, queryClient).then(setServices, (cause: unknown) => {
      reportUnexpectedError(adapters.crashReporter, cause);
      setError(cause);
    });
  }, [adapters, queryClient]);
  useEffect(openServices, [openServices]);

  function retryStartup(): void {
    setError(null);
    openServices();
  }

  return { queryClient, services, error, retryStartup };
}
