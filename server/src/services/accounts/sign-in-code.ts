import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@laneworth/core/accounts';
import { ApiError } from '@laneworth/core/errors';
import type { Mailer } from '../../mail/mailer';
import type { Authenticator } from './authenticator';

export async function sendSignInCode(
  authenticator: Authenticator,
  mailer: Mailer,
  email: string,
): Promise<void> {
  const code = await authenticator.createCode(email);
  const text = [
    `Your Laneworth sign-in code is ${code}.`,
    `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
    'If you did not ask for it, you can ignore this email.',
  ].join('\n\n');
  try {
    await mailer.sendMail({ to: email, subject: `${code} is your Laneworth code`, text });
  } catch (cause) {
    throw new ApiError(
      'unavailable',
      'We could not send the email. Check the address and try again.',
      { cause },
    );
  }
}
