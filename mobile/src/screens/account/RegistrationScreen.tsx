import { zodResolver } from '@hookform/resolvers/zod';
import { type Registration, registrationSchema } from '@laneworth/core/accounts';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { AccountButtons } from '../../components/account/AccountButtons';
import { Button } from '../../components/ui/Button';
import { layout } from '../../components/ui/layout';
import { Mark } from '../../components/ui/Mark';
import { ErrorNotice } from '../../components/ui/Notice';
import { Page, PageScrollView } from '../../components/ui/Page';
import { SelectField } from '../../components/ui/SelectField';
import { Text } from '../../components/ui/Text';
import { FormTextField } from '../../components/ui/TextField';
import { useRegisteredAccount } from '../../hooks/use-account';
import { useAppServices } from '../../hooks/use-services';
import { accountText } from '../../i18n/account';
import { JOB_ROLE_CHOICES, STATE_CHOICES } from '../../lib/choices';

/** Starts from the rejected registration, if there is one. */
export function RegistrationScreen(): ReactNode {
  const { session } = useAppServices();
  const { control, handleSubmit, setFocus } = useForm<Registration>({
    resolver: zodResolver(registrationSchema),
    defaultValues: useRegisteredAccount()?.profile,
  });
  const state = useController({ control, name: 'state' });
  const role = useController({ control, name: 'role' });
  const submission = useMutation({ mutationFn: session.submitRegistration });

  return (
    <Page>
      <PageScrollView>
        <View style={layout.tightStack}>
          <Mark size={48} />
          <Text variant="title" role="heading">
            {accountText.registrationTitle}
          </Text>
          <Text tone="muted">{accountText.registrationCaption}</Text>
        </View>
        <FormTextField
          control={control}
          name="fullName"
          label={accountText.fullName}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('dealershipName')}
        />
        <FormTextField
          control={control}
          name="dealershipName"
          label={accountText.dealershipName}
          autoComplete="organization"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('licenseNumber')}
        />
        <FormTextField
          control={control}
          name="licenseNumber"
          label={accountText.licenseNumber}
          autoComplete="off"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <SelectField
          label={accountText.state}
          placeholder={accountText.statePlaceholder}
          choices={STATE_CHOICES}
          value={state.field.value}
          error={state.fieldState.error?.message}
          onSelect={state.field.onChange}
        />
        <SelectField
          label={accountText.role}
          placeholder={accountText.rolePlaceholder}
          choices={JOB_ROLE_CHOICES}
          value={role.field.value}
          error={role.fieldState.error?.message}
          onSelect={role.field.onChange}
        />
        <ErrorNotice error={submission.error} />
        <Button
          size="large"
          label={accountText.submitRegistration}
          isBusy={submission.isPending}
          onPress={handleSubmit((registration) => submission.mutate(registration))}
        />
        <AccountButtons />
      </PageScrollView>
    </Page>
  );
}
