import { zodResolver } from '@hookform/resolvers/zod';
import {
  credentialsSchema,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@laneworth/core/accounts';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { requestCode, signIn } from '../../api/session';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { ErrorNotice, Notice } from '../ui/Notice';

interface CodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeForm({ email, onChangeEmail }: CodeFormProps): ReactNode {
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email, code: '' },
  });
  const attempt = useMutation({ mutationFn: signIn });
  const resend = useMutation({ mutationFn: requestCode, onMutate: attempt.reset });

  return (
    <form className="stack" noValidate onSubmit={handleSubmit((data) => attempt.mutate(data))}>
      <Field
        label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        hint={`If ${email} is an administrator, a code is on its way. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
        error={formState.errors.code?.message}
      >
        {(props) => (
          <input
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            {...props}
            {...register('code')}
          />
        )}
      </Field>
      <ErrorNotice error={attempt.error ?? resend.error} />
      {resend.isSuccess && attempt.isIdle && (
        <Notice
          tone="accent"
          title="New code requested"
          message="Still no email? Whoever runs the server can add your address with add-admin, and check its log for mail errors."
        />
      )}
      <Button type="submit" variant="primary" isBusy={attempt.isPending}>
        Sign in
      </Button>
      <div className="row spread">
        <Button variant="plain" onClick={onChangeEmail}>
          Change email
        </Button>
        <Button variant="plain" isBusy={resend.isPending} onClick={() => resend.mutate({ email })}>
          Send a new code
        </Button>
      </div>
    </form>
  );
}
