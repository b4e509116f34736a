import type { CodeRequest, Credentials } from '@laneworth/core/accounts';
import { type AdminSession, adminSessionSchema } from '@laneworth/core/admin';
import { queryOptions } from '@tanstack/react-query';
import { isUnauthenticated, requestJson, sendRequest } from './http-client';

async function findSession(): Promise<AdminSession | null> {
  try {
    return await requestJson(adminSessionSchema, { url: '/auth/session' });
  } catch (error) {
    if (isUnauthenticated(error)) return null;
    throw error;
  }
}

export const sessionQuery = queryOptions({ queryKey: ['session'], queryFn: findSession });

export async function requestCode(data: CodeRequest): Promise<void> {
  await sendRequest({ method: 'POST', url: '/auth/code', data });
}

export async function signIn(data: Credentials): Promise<void> {
  await sendRequest({ method: 'POST', url: '/auth/session', data });
  // A browser drops a Secure cookie that arrives over plain HTTP.
  if (!(await findSession())) {
    throw new Error('This browser did not keep the sign-in. Allow cookies, and use https://.');
  }
}

export async function signOut(): Promise<void> {
  await sendRequest({ method: 'DELETE', url: '/auth/session' });
}
