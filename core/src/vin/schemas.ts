import { z } from 'zod';
import { VIN_REGEX } from './alphabet';
import { normalizeVin } from './typed-vin';

/** Leaves room for a label and separators. */
export const MAX_TYPED_VIN_LENGTH = 80;

export const vinSchema = z
  .string()
  .regex(VIN_REGEX, 'A VIN has 17 letters and digits, and no I, O or Q');

export const vinQuerySchema = z.object({
  vin: z.string().max(MAX_TYPED_VIN_LENGTH).transform(normalizeVin).pipe(vinSchema),
});

/** A field is null when unknown. `isCovered` is false for a vehicle known to be outside the catalog. */
export const decodedVinSchema = z.object({
  year: z.number().int().nullable(),
  make: z.string().nullable(),
  model: z.string().nullable(),
  isCovered: z.boolean(),
});

export type DecodedVin = z.infer<typeof decodedVinSchema>;
