import { z } from 'zod';
import { PROFILE_STATUSES, profileSchema, type ProfileStatus } from '../accounts';
import { pageQuerySchema } from './paging';
import { toSingleLine } from './single-line';

const MAX_REASON_LENGTH = 500;

const REVIEW_ACTIONS = ['approve', 'reject', 'suspend', 'reinstate'] as const;
export type ReviewAction = (typeof REVIEW_ACTIONS)[number];

interface StatusTransition {
  from: readonly ProfileStatus[];
  to: ProfileStatus;
  /** The action in the past tense. */
  outcomeLabel: string;
}

export const STATUS_TRANSITIONS: Record<ReviewAction, StatusTransition> = {
  approve: { from: ['pending', 'rejected'], to: 'approved', outcomeLabel: 'Approved' },
  reject: { from: ['pending'], to: 'rejected', outcomeLabel: 'Rejected' },
  suspend: { from: ['approved'], to: 'suspended', outcomeLabel: 'Suspended' },
  reinstate: { from: ['suspended'], to: 'approved', outcomeLabel: 'Reinstated' },
};

export function listReviewActions(status: ProfileStatus): ReviewAction[] {
  return REVIEW_ACTIONS.filter((action) => STATUS_TRANSITIONS[action].from.includes(status));
}

const profileStatusSchema = z.enum(PROFILE_STATUSES);

const dealerRegistrationSchema = profileSchema.extend({
  email: z.string(),
  /** How many other registrations have this state and license number. */
  sameLicenseCount: z.int(),
  /** Changes with any field, so that a decision applies only to the details that were reviewed. */
  revision: z.string(),
});

export const registrationQuerySchema = pageQuerySchema.extend({
  status: profileStatusSchema.optional(),
});

export const registrationPageSchema = z.object({
  registrations: z.array(dealerRegistrationSchema),
  totalCount: z.int(),
  /** The matches of `search` in each status. */
  statusCounts: z.record(profileStatusSchema, z.int()),
});

const rejectReasonSchema = z
  .string('Tell the dealer why.')
  .overwrite(toSingleLine)
  .min(1, 'Tell the dealer why.')
  .max(MAX_REASON_LENGTH, `Use at most ${MAX_REASON_LENGTH} characters.`);

export const decisionSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('reject'), revision: z.string(), reason: rejectReasonSchema }),
  z.object({ action: z.enum(REVIEW_ACTIONS).exclude(['reject']), revision: z.string() }),
]);

/** The decision is committed even if `isEmailSent` is false. */
export const decisionResultSchema = z.object({ isEmailSent: z.boolean() });

export type DealerRegistration = z.infer<typeof dealerRegistrationSchema>;
export type RegistrationQuery = z.infer<typeof registrationQuerySchema>;
export type RegistrationPage = z.infer<typeof registrationPageSchema>;
export type Decision = z.infer<typeof decisionSchema>;
export type DecisionResult = z.infer<typeof decisionResultSchema>;
