import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';
import { sessionQuery } from '../../api/session';
import { SignInPanel } from '../sign-in/SignInPanel';
import { QueryView } from '../ui/QueryView';
import { ToastProvider } from '../ui/Toast';
import { Favicon } from './Mark';
import { Sidebar } from './Sidebar';

/** Shows the sign-in form at the requested URL, so that signing in continues there. */
export function SessionGate({ signInAccessory }: { signInAccessory: ReactNode }): ReactNode {
  const { data, error, isLoadingError, refetch } = useQuery(sessionQuery);
  const [wasSignedIn, setWasSignedIn] = useState(false);
  if (data && !wasSignedIn) setWasSignedIn(true);

  return (
    <ToastProvider>
      <Favicon />
      <QueryView query={{ data, refetch, error: isLoadingError ? error : null }}>
        {(session) =>
          session ? (
            <div className="shell">
              <Sidebar email={session.email} />
              <Outlet />
              <ScrollRestoration />
            </div>
          ) : (
            <SignInPanel hasSessionEnded={wasSignedIn}>{signInAccessory}</SignInPanel>
          )
        }
      </QueryView>
    </ToastProvider>
  );
}
