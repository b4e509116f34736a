import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema, credentialsSchema } from '@laneworth/core/accounts';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useAppServices } from '../../hooks/use-services';
import { accountText } from '../../i18n/account';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { FormTextField } from '../ui/TextField';

function EmailForm({
  email,
  onSent,
}: {
  email: string;
  onSent: (email: string) => void;
}): ReactNode {
  const { session } = useAppServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email },
  });
  const request = useMutation({
    mutationFn: session.requestCode,
    onSuccess: (_, address) => onSent(address),
  });
  const submitForm = handleSubmit((values) => request.mutate(values.email));
  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={accountText.emailLabel}
        placeholder={accountText.emailPlaceholder}
        hint={accountText.emailHint}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={request.error} />
      <Button label={accountText.sendCode} isBusy={request.isPending} onPress={submitForm} />
    </>
  );
}

function CodeForm({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail: () => void;
}): ReactNode {
  const { session } = useAppServices();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email, code: '' },
  });
  const signIn = useMutation({ mutationFn: session.signIn });
  const resend = useMutation({ mutationFn: session.requestCode });

  const submitForm = handleSubmit((credentials) => {
    resend.reset();
    signIn.mutate(credentials);
  });

  function resendCode(): void {
    reset();
    signIn.reset();
    resend.mutate(email);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label={accountText.codeLabel}
        hint={accountText.formatCodeHint(email)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        inputStyle={styles.code}
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={signIn.error ?? resend.error} />
      {resend.isSuccess && <Notice tone="good" message={accountText.codeResent} />}
      <Button label={accountText.submitCode} isBusy={signIn.isPending} onPress={submitForm} />
      <View style={layout.columns}>
        <Button
          variant="plain"
          size="small"
          label={accountText.resendCode}
          isBusy={resend.isPending}
          onPress={resendCode}
          style={layout.fill}
        />
        <Button
          variant="plain"
          size="small"
          label={accountText.changeEmail}
          onPress={onChangeEmail}
          style={layout.fill}
        />
      </View>
    </>
  );
}

export function SignInSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });
  return (
    <Sheet title={accountText.signIn} onClose={onClose}>
      {isCodeSent ? (
        <CodeForm email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />
      ) : (
        <EmailForm
          email={email}
          onSent={(address) => setStep({ email: address, isCodeSent: true })}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 60, fontSize: 28, fontWeight: '800', letterSpacing: 8, textAlign: 'center' },
});
