import type { User } from '@laneworth/core/accounts';
import { ApiError } from '@laneworth/core/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { ServerContext } from '../context';
import type { SessionUser } from '../services/accounts/session-lookup';
import { isAdministrator } from '../services/admin/administrators';
import { enforceRateLimit } from '../services/rate-limit';
import { getAdminToken } from './admin-cookie';

export type Access = 'public' | 'signedIn' | 'approved' | 'admin';

/** The access of a route that declares none. */
export const DEFAULT_ACCESS: Access = 'approved';

/** For each server process. A first sync makes several hundred requests. */
const MAX_REQUESTS_PER_USER_PER_MINUTE = 3000;

const SESSION_ENDED_MESSAGE = 'Your sign-in has ended. Sign in again.';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    user: User;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('unauthenticated', 'Sign in to continue.');
  return token;
}

async function authenticateDealer(
  context: ServerContext,
  request: FastifyRequest,
): Promise<SessionUser> {
  const user = await context.dealerAuthenticator.findUser(getBearerToken(request));
  if (user) return user;
  throw new ApiError('unauthenticated', SESSION_ENDED_MESSAGE);
}

async function authenticateAdmin(
  context: ServerContext,
  request: FastifyRequest,
): Promise<SessionUser> {
  const user = await context.adminAuthenticator.findUser(getAdminToken(request));
  if (user && (await isAdministrator(context.db, user.email))) return user;
  throw new ApiError('unauthenticated', SESSION_ENDED_MESSAGE);
}

function requireApproval({ profileStatus }: SessionUser): void {
  if (profileStatus === 'suspended') throw new ApiError('suspended', 'This account is suspended.');
  if (profileStatus !== 'approved')
    throw new ApiError('forbidden', 'This account is not approved.');
}

export function registerAccessControl(app: FastifyInstance, context: ServerContext): void {
  const userLimiter = new RateLimiterMemory({
    points: MAX_REQUESTS_PER_USER_PER_MINUTE,
    duration: 60,
  });

  app.decorateRequest('user');
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'private, no-store');
    const access = request.routeOptions.config.access ?? DEFAULT_ACCESS;
    if (access === 'public' || request.is404) return;

    const authenticateUser = access === 'admin' ? authenticateAdmin : authenticateDealer;
    const user = await authenticateUser(context, request);
    await enforceRateLimit(userLimiter, user.id);
    if (access === 'approved') requireApproval(user);
    request.user = user;
  });
}
