import { requestJson } from '@laneworth/backoffice/src/api/http-client';
import { requestCode, signIn } from '@laneworth/backoffice/src/api/session';
import { Button } from '@laneworth/backoffice/src/components/ui/Button';
import { ErrorNotice } from '@laneworth/backoffice/src/components/ui/Notice';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ADMIN_TEST_LOGIN, mailboxCodeSchema } from '../test-logins';

async function signInFromMailbox(email: string): Promise<void> {
  await requestCode({ email });
  const { code } = await requestJson(mailboxCodeSchema, {
    baseURL: '/',
    url: '/dev/mailbox',
    params: { email },
  });
  await signIn({ email, code });
}

/** One-tap sign-in through the real endpoints, with the code read from the mailbox stand-in. */
export function AdminTestLogin(): ReactNode {
  const mutation = useMutation({ mutationFn: signInFromMailbox });
  return (
    <div className="stack">
      <div className="row spread">
        <span className="caption">Test login (development only)</span>
        <Button isBusy={mutation.isPending} onClick={() => mutation.mutate(ADMIN_TEST_LOGIN.email)}>
          {ADMIN_TEST_LOGIN.label}
        </Button>
      </div>
      <ErrorNotice error={mutation.error} />
    </div>
  );
}
