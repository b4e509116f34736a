import { addAdministrator } from '@laneworth/server/services/admin/administrators';
import type { TestServer } from '../support/test-server';
import { createEmail } from '../support/test-users';

export async function addTestAdmin({ context }: TestServer, email = createEmail()) {
  await addAdministrator(context.db, email, 'test');
  return email;
}

export function postAdminCodeRequest({ app }: TestServer, email: string) {
  return app.inject({ method: 'POST', url: '/admin/api/auth/code', body: { email } });
}

/** Uses the code that was last mailed to `email`. */
export function postAdminSession({ app, mailbox }: TestServer, email: string) {
  const body = { email, code: mailbox.findLatestCode(email) };
  return app.inject({ method: 'POST', url: '/admin/api/auth/session', body });
}

/** Adds an administrator and signs them in. The paths of their requests are under /admin/api. */
export async function createTestAdmin(server: TestServer, email = createEmail()) {
  await addTestAdmin(server, email);
  await postAdminCodeRequest(server, email);
  const [cookie] = (await postAdminSession(server, email)).cookies;
  const headers = { cookie: `${cookie.name}=${encodeURIComponent(cookie.value)}` };

  const sendRequest = (method, path, body?, extraHeaders = {}) =>
    server.app.inject({
      method,
      url: `/admin/api${path}`,
      body,
      headers: { ...headers, ...extraHeaders },
    });
  const getJson = async (path) => (await sendRequest('GET', path)).json();
  return { email, cookie, headers, sendRequest, getJson };
}

export type TestAdmin = Awaited<ReturnType<typeof createTestAdmin>>;
