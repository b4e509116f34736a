import './lib/zod-configuration';
import './styles/index.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { queryClient } from './api/query-client';
import { applyDesignTokens } from './lib/design-tokens';
import { createRouter } from './router';

/** @param signInAccessory Rendered under the sign-in form. */
export function renderBackOffice(signInAccessory?: ReactNode): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('index.html has no element with id "root"');
  applyDesignTokens(document.documentElement);
  createRoot(container).render(
    <StrictMode>
      <QueryClientProvider client={queryClient}>
        <RouterProvider router={createRouter(signInAccessory)} />
      </QueryClientProvider>
    </StrictMode>,
  );
}
