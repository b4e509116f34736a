import { BACK_OFFICE_PATH } from '@laneworth/core/admin';
import type { ReactNode } from 'react';
import { createBrowserRouter, type DataRouter, Navigate } from 'react-router';
import { SessionGate } from './components/shell/SessionGate';
import { REFERENCE_KINDS } from './lib/import-kinds';
import { AuditLogPage } from './pages/AuditLogPage';
import { FailurePage } from './pages/FailurePage';
import { ImportsPage } from './pages/ImportsPage';
import { NotFoundPage } from './pages/NotFoundPage';
import { OverviewPage } from './pages/OverviewPage';
import { RegistrationsPage } from './pages/RegistrationsPage';
import { ValuesPage } from './pages/ValuesPage';

export function createRouter(signInAccessory: ReactNode): DataRouter {
  const root = {
    element: <SessionGate signInAccessory={signInAccessory} />,
    errorElement: <FailurePage />,
    children: [
      { index: true, element: <OverviewPage /> },
      { path: 'registrations', element: <RegistrationsPage /> },
      { path: 'values', element: <ValuesPage /> },
      { path: 'imports', element: <Navigate to="/imports/styles" replace /> },
      ...REFERENCE_KINDS.map((kind) => ({
        path: `imports/${kind}`,
        element: <ImportsPage kind={kind} />,
      })),
      { path: 'audit-log', element: <AuditLogPage /> },
      { path: '*', element: <NotFoundPage /> },
    ],
  };
  return createBrowserRouter([root], { basename: BACK_OFFICE_PATH });
}
