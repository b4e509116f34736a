import { z } from 'zod';

const auditEventSchema = z.object({
  id: z.int(),
  actor: z.string(),
  /** `subject.verb`, such as `values.publish`. */
  action: z.string(),
  summary: z.string(),
  createdAt: z.iso.datetime(),
});

/** Newest first. */
export const auditPageSchema = z.object({ events: z.array(auditEventSchema), totalCount: z.int() });

export type AuditEvent = z.infer<typeof auditEventSchema>;
export type AuditPage = z.infer<typeof auditPageSchema>;
