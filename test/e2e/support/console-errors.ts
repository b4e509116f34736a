import type { BrowserContext } from '@playwright/test';

/** Chromium logs every refused or blocked request, which many tests cause on purpose. */
const NETWORK_LOG_PATTERN = /^Failed to load resource/;

/** Appends each uncaught error, console error and Content Security Policy violation to `errors`. */
export function collectConsoleErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', (event) => errors.push(String(event.error())));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
      errors.push(message.text());
    }
  });
}
