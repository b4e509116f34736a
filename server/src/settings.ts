import { accessSync, constants, statSync } from 'node:fs';
import { VIN_PLACEHOLDER } from '@laneworth/core/history-reports';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 12;

function isWritableDirectory(directory: string): boolean {
  try {
    accessSync(directory, constants.W_OK);
    return statSync(directory).isDirectory();
  } catch {
    return false;
  }
}

/** Node treats an unknown `TZ` as UTC. A leading colon names a file instead of a zone. */
function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return timeZone.startsWith(':');
  }
}

export const databaseUrlSchema = z.url({
  protocol: /^postgres(ql)?$/,
  error: 'must be a postgres:// URL',
});

const urlTemplateSchema = z
  .string()
  .refine(
    (template) =>
      template.startsWith('https://') &&
      URL.canParse(template) &&
      template.includes(VIN_PLACEHOLDER),
    `must be an https:// URL that contains ${VIN_PLACEHOLDER}`,
  );

const settingsSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  AUTH_SECRET: z
    .string('is required')
    .refine(
      (secret) =>
        secret.length >= MIN_SECRET_LENGTH &&
        new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS,
      `must be at least ${MIN_SECRET_LENGTH} random characters, such as the output of "openssl rand -base64 32"`,
    ),
  PUBLIC_URL: z.url({
    protocol: /^https?$/,
    error: 'must be the URL at which users reach the server',
  }),
  MEDIA_DIRECTORY: z.string('is required').min(1, 'is required'),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(1).max(65_535).default(3000),
  TRUSTED_PROXIES: z.string().optional(),
  CORS_ORIGINS: z
    .string()
    .transform((list) => list.split(',').map((origin) => origin.trim()))
    .default([]),
  SIGN_IN_LIMIT_PER_ADDRESS: z.coerce.number().int().min(1).default(5),
  SIGN_IN_LIMIT_PER_CLIENT: z.coerce.number().int().min(1).default(60),
  CARFAX_URL_TEMPLATE: urlTemplateSchema.default(
    'https://www.carfax.com/VehicleHistory/p/Report.cfx?vin={VIN}',
  ),
  AUTOCHECK_URL_TEMPLATE: urlTemplateSchema.default(
    'https://www.autocheck.com/vehiclehistory/?vin={VIN}',
  ),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

const mailSettingsSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('is required').includes('@', 'must hold an email address'),
});

const productionSettingsSchema = settingsSchema.extend({
  ...mailSettingsSchema.shape,
  MEDIA_DIRECTORY: z
    .string('is required')
    .refine(isWritableDirectory, 'must be a writable directory'),
  TZ: z.string().refine(isTimeZone, 'must be a time zone, such as America/Chicago').optional(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type MailSettings = z.infer<typeof mailSettingsSchema>;
type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {}

/** The error names each invalid variable, and never its value. */
function parseEnvironment<Parsed>(schema: z.ZodType<Parsed>, environment: Environment): Parsed {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const causes = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new SettingsError(['Invalid settings:', ...causes].join('\n'));
}

/** For an entry point that supplies its own `Mailer`. */
export function parseSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}

export function parseProductionSettings(environment: Environment): Settings & MailSettings {
  return parseEnvironment(productionSettingsSchema, environment);
}

export function parseCommandSettings(environment: Environment): Pick<Settings, 'DATABASE_URL'> {
  const schema = productionSettingsSchema.pick({ DATABASE_URL: true, TZ: true });
  return parseEnvironment(schema, environment);
}
