import { z } from 'zod';
import { stateCodeSchema } from '../regions';
import { sessionSchema } from './session';

export const PROFILE_STATUSES = ['pending', 'approved', 'rejected', 'suspended'] as const;
export type ProfileStatus = (typeof PROFILE_STATUSES)[number];

export const JOB_ROLES = ['appraiser', 'used_car_manager', 'buyer', 'owner', 'other'] as const;
export type JobRole = (typeof JOB_ROLES)[number];

export const JOB_ROLE_LABELS: Record<JobRole, string> = {
  appraiser: 'Appraiser',
  used_car_manager: 'Used-car manager',
  buyer: 'Buyer',
  owner: 'Owner',
  other: 'Other',
};

function createLineSchema(missingMessage: string, maxLength: number): z.ZodString {
  return z
    .string(missingMessage)
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .min(2, missingMessage)
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine((text) => !/\p{Control}/u.test(text), 'Remove the characters that cannot be printed.');
}

export const registrationSchema = z.object({
  fullName: createLineSchema('Enter your name.', 100),
  dealershipName: createLineSchema('Enter the name of your dealership.', 120),
  licenseNumber: createLineSchema('Enter your dealer license number.', 30)
    .toUpperCase()
    .regex(
      /^(?=.*\d)[A-Z0-9 ./#-]+$/,
      'Enter the number as it is on the license, with its digits.',
    ),
  state: stateCodeSchema,
  role: z.enum(JOB_ROLES, 'Choose your job role.'),
});

export const profileSchema = z.object({
  id: z.uuid(),
  authUserId: z.string(),
  fullName: z.string(),
  dealershipName: z.string(),
  licenseNumber: z.string(),
  state: stateCodeSchema,
  role: z.enum(JOB_ROLES),
  status: z.enum(PROFILE_STATUSES),
  rejectReason: z.string().nullable(),
  createdAt: z.iso.datetime(),
});

/** `profile` is null until the user has registered. */
export const profileResponseSchema = z.object({ profile: profileSchema.nullable() });

export const dealerSessionSchema = sessionSchema.extend(profileResponseSchema.shape);

export type DealerSession = z.infer<typeof dealerSessionSchema>;
export type Registration = z.infer<typeof registrationSchema>;
export type Profile = z.infer<typeof profileSchema>;
