import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

const INVALID_EMAIL_MESSAGE = 'Enter an email address, like name@dealership.com.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, INVALID_EMAIL_MESSAGE)
  .pipe(z.email(INVALID_EMAIL_MESSAGE));

export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
    `Enter the ${SIGN_IN_CODE_LENGTH}-digit code from the email.`,
  );

export const codeRequestSchema = z.object({ email: emailSchema });
export const credentialsSchema = z.object({ email: emailSchema, code: signInCodeSchema });
export const userSchema = z.object({ id: z.string(), email: z.string() });
export const sessionSchema = z.object({ token: z.string(), user: userSchema });

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type Credentials = z.infer<typeof credentialsSchema>;
export type User = z.infer<typeof userSchema>;
export type Session = z.infer<typeof sessionSchema>;
