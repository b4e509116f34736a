import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DealerRegistration,
  type Decision,
  decisionSchema,
  type ReviewAction,
  STATUS_TRANSITIONS,
} from '@laneworth/core/admin';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { sendDecision } from '../../api/registrations';
import { Dialog } from '../ui/Dialog';
import { Field } from '../ui/Field';
import type { NoticeProps } from '../ui/Notice';
import { useToast } from '../ui/Toast';
import { ACTION_EFFECTS, ACTION_LABELS } from './actions';
import { RegistrationDetails } from './RegistrationDetails';

export interface Review {
  registration: DealerRegistration;
  action: ReviewAction;
}

function describeOutcome({ registration, action }: Review, isEmailSent: boolean): NoticeProps {
  const title = `${STATUS_TRANSITIONS[action].outcomeLabel} ${registration.fullName}`;
  if (isEmailSent) return { tone: 'good', title, message: `We emailed ${registration.email}.` };
  const message = `The decision is saved, but the email failed. Tell ${registration.email} yourself.`;
  return { tone: 'caution', title, message };
}

export function DecisionDialog({
  review,
  onClose,
}: {
  review: Review;
  onClose: () => void;
}): ReactNode {
  const { registration, action } = review;
  const showToast = useToast();
  const { register, handleSubmit, getFieldState, formState } = useForm({
    resolver: zodResolver(decisionSchema),
    defaultValues: { action, revision: registration.revision, reason: '' },
  });
  const mutation = useMutation({
    mutationFn: (decision: Decision) => sendDecision(registration.id, decision),
    onSuccess({ isEmailSent }) {
      showToast(describeOutcome(review, isEmailSent));
      onClose();
    },
  });

  return (
    <Dialog
      title={`${ACTION_LABELS[action]} ${registration.fullName}?`}
      confirmLabel={ACTION_LABELS[action]}
      isDestructive={STATUS_TRANSITIONS[action].to !== 'approved'}
      isBusy={mutation.isPending}
      hasUnsavedInput={formState.isDirty}
      error={mutation.error}
      onConfirm={handleSubmit((decision) => mutation.mutate(decision))}
      onCancel={onClose}
    >
      <RegistrationDetails registration={registration} />
      {action === 'reject' && (
        <Field
          label="Reason"
          hint="The dealer sees this in the app and in the email."
          error={getFieldState('reason', formState).error?.message}
        >
          {(props) => <textarea rows={3} {...props} {...register('reason')} />}
        </Field>
      )}
      <p className="muted">{ACTION_EFFECTS[action]}</p>
    </Dialog>
  );
}
