import { z } from 'zod';

const corner = z.tuple([z.number(), z.number()]);

export const scanPageSchema = z.object({
  index: z.int().nonnegative(),
  imagePath: z.string(),
  rotation: z.literal([0, 90, 180, 270]),
  /** Fractions of the upright photo, clockwise from the top left. */
  crop: z.tuple([corner, corner, corner, corner]),
  filter: z.enum(['original', 'grayscale', 'bw', 'enhance']),
});

export const scanSessionSchema = z.object({
  id: z.string(),
  pages: z.array(scanPageSchema).max(30),
  state: z.enum(['capturing', 'reviewing', 'saved', 'discarded']),
  documentId: z.string().nullable(),
});
