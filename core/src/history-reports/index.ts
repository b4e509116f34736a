import { z } from 'zod';

export const HISTORY_PROVIDERS = ['carfax', 'autocheck'] as const;
export type HistoryProvider = (typeof HISTORY_PROVIDERS)[number];

/** Stands for the VIN in a provider's URL template. */
export const VIN_PLACEHOLDER = '{VIN}';

const historyReportSchema = z.object({
  provider: z.enum(HISTORY_PROVIDERS),
  url: z.string().startsWith('https://'),
});

export type HistoryReport = z.infer<typeof historyReportSchema>;

export const historyReportListSchema = z.object({ reports: z.array(historyReportSchema) });
