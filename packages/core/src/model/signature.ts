import { z } from 'zod';

export const signatureSchema = z.object({ id: z.string(), svgPath: z.string(), createdAt: z.iso.datetime() });
