import { type Decision, type DecisionResult, STATUS_TRANSITIONS } from '@laneworth/core/admin';
import { ApiError } from '@laneworth/core/errors';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { recordAuditEvent } from '../audit-log';
import { createDecisionEmail, type Recipient } from './decision-email';
import { PROFILE_REVISION } from './registration-list';

interface Review {
  profileId: string;
  decision: Decision;
  actor: string;
}

async function saveDecision(
  transaction: Database,
  { profileId, decision, actor }: Review,
): Promise<Recipient> {
  const profile = await transaction
    .selectFrom('profile')
    .innerJoin('authUser', 'authUser.id', 'profile.authUserId')
    .select(['email', 'fullName', 'dealershipName', 'status', PROFILE_REVISION.as('revision')])
    .where('profile.id', '=', profileId)
    .forUpdate('profile')
    .executeTakeFirst();
  if (!profile) throw new ApiError('not_found', 'This account has been deleted.');

  const { from, to, outcomeLabel } = STATUS_TRANSITIONS[decision.action];
  if (!from.includes(profile.status)) {
    const message = `This registration is ${profile.status}, so you cannot ${decision.action} it.`;
    throw new ApiError('conflict', message);
  }
  if (profile.revision !== decision.revision) {
    throw new ApiError('conflict', 'This registration has just changed. Review it again.');
  }

  const rejectReason = decision.action === 'reject' ? decision.reason : null;
  await transaction
    .updateTable('profile')
    .set({ status: to, rejectReason })
    .where('id', '=', profileId)
    .execute();
  const outcome = `${outcomeLabel} ${profile.fullName} (${profile.dealershipName}).`;
  await recordAuditEvent(transaction, {
    actor,
    action: `registration.${decision.action}`,
    summary: rejectReason ? `${outcome} Reason: ${rejectReason}` : outcome,
  });
  return profile;
}

/** Commits the decision, then emails the dealer. A mail failure does not undo the decision. */
export async function reviewRegistration(
  { db, mailer }: ServerContext,
  review: Review,
  onMailError: (error: unknown) => void,
): Promise<DecisionResult> {
  const recipient = await db
    .transaction()
    .execute((transaction) => saveDecision(transaction, review));
  try {
    await mailer.sendMail(createDecisionEmail(recipient, review.decision));
    return { isEmailSent: true };
  } catch (error) {
    onMailError(error);
    return { isEmailSent: false };
  }
}
