import { z } from 'zod';
import { clamp } from '../geometry.ts';
import { PAPER_NAMES } from '../paper.ts';

/** Every setting but the paper has a default, so `parse({ paperSize })` gives a full set. */
export const printSettingsSchema = z.object({
  paperSize: z.enum(PAPER_NAMES),
  paperType: z.enum(['plain', 'photo', 'envelope']).default('plain'),
  orientation: z.enum(['auto', 'portrait', 'landscape']).default('auto'),
  rangeFrom: z.int().nullable().default(null),
  rangeTo: z.int().nullable().default(null),
  copies: z
    .number()
    .transform((copies) => clamp(Math.round(copies), 1, 99))
    .default(1),
  duplex: z.enum(['off', 'long', 'short']).default('off'),
  borderless: z.boolean().default(false),
  grayscale: z.boolean().default(false),
});
export type PrintSettings = z.infer<typeof printSettingsSchema>;
