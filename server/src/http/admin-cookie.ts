import type { CookieSerializeOptions } from '@fastify/cookie';
import { ADMIN_API_PATH, ADMIN_SESSION_LIFETIME_SECONDS } from '@laneworth/core/admin';
import { ApiError } from '@laneworth/core/errors';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Settings } from '../settings';
import { usesHttps } from './security-headers';

export const ADMIN_COOKIE_NAME = 'laneworth_admin';
const PRINTABLE_ASCII = /^[!-~]+$/;

/** `SameSite=Strict` still sends the cookie from a sibling subdomain or another port. */
const FOREIGN_FETCH_SITES = ['same-site', 'cross-site'];

function createCookieOptions(settings: Settings): CookieSerializeOptions {
  return { path: ADMIN_API_PATH, httpOnly: true, sameSite: 'strict', secure: usesHttps(settings) };
}

export function setAdminCookie(reply: FastifyReply, settings: Settings, token: string): void {
  const maxAge = ADMIN_SESSION_LIFETIME_SECONDS;
  reply.setCookie(ADMIN_COOKIE_NAME, token, { ...createCookieOptions(settings), maxAge });
}

export function clearAdminCookie(reply: FastifyReply, settings: Settings): void {
  reply.clearCookie(ADMIN_COOKIE_NAME, createCookieOptions(settings));
}

export function getAdminToken(request: FastifyRequest): string {
  if (FOREIGN_FETCH_SITES.includes(String(request.headers['sec-fetch-site']))) {
    throw new ApiError('forbidden', 'This request did not come from the back office.');
  }
  const token = request.cookies[ADMIN_COOKIE_NAME] ?? '';
  if (!PRINTABLE_ASCII.test(token)) throw new ApiError('unauthenticated', 'Sign in to continue.');
  return token;
}
