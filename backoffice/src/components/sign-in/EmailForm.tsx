import { zodResolver } from '@hookform/resolvers/zod';
import { type CodeRequest, codeRequestSchema } from '@laneworth/core/accounts';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { requestCode } from '../../api/session';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { ErrorNotice } from '../ui/Notice';

interface EmailFormProps {
  defaultEmail: string;
  onSent: (request: CodeRequest) => void;
}

export function EmailForm({ defaultEmail, onSent }: EmailFormProps): ReactNode {
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: defaultEmail },
  });
  const mutation = useMutation({
    mutationFn: requestCode,
    onSuccess: (_result, request) => onSent(request),
  });

  return (
    <form className="stack" noValidate onSubmit={handleSubmit((data) => mutation.mutate(data))}>
      <Field
        label="Work email"
        hint="For administrators. Dealers sign in from the app."
        error={formState.errors.email?.message}
      >
        {(props) => (
          <input type="email" autoComplete="email" autoFocus {...props} {...register('email')} />
        )}
      </Field>
      <ErrorNotice error={mutation.error} />
      <Button type="submit" variant="primary" isBusy={mutation.isPending}>
        Email me a code
      </Button>
    </form>
  );
}
