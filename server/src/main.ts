import { config as loadEnvFile } from 'dotenv';
import { createServerContext } from './context';
import { buildApp } from './http/app';
import { createSmtpMailer } from './mail/smtp-mailer';
import { parseProductionSettings, SettingsError } from './settings';

async function startServer(): Promise<void> {
  loadEnvFile({ quiet: true });
  const settings = parseProductionSettings(process.env);
  const context = await createServerContext(settings, createSmtpMailer(settings));
  const app = await buildApp(context);
  app.addHook('onClose', () => context.pool.end());
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

try {
  await startServer();
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
