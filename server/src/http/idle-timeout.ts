import type { FastifyReply, FastifyRequest } from 'fastify';

/** A stalled transfer would otherwise hold a file or a database connection, and block shutdown. */
export const IDLE_TIMEOUT_MS = 2 * 60 * 1000;

/** An `onRequest` hook for slow handlers: the timeout then applies only while a body is in transit. */
export async function exemptHandlerFromIdleTimeout(
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  // Node does not close a socket whose response has a `timeout` listener.
  reply.raw.on('timeout', () => {
    if (!request.raw.complete || reply.raw.headersSent) reply.raw.destroy();
  });
}
