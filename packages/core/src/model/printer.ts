import { z } from 'zod';

export const printerSchema = z.object({
  id: z.string(),
  name: z.string(),
  uri: z.string(),
  uuid: z.string().nullable(),
  certificateSha256: z.string().nullable(),
  lastUsedAt: z.iso.datetime(),
  testResult: z.enum(['untested', 'ok', 'failed']),
});
export type Printer = z.infer<typeof printerSchema>;
