import { z } from 'zod';

export const tipArticleSchema = z.object({
  id: z.string(),
  title: z.string(),
  category: z.enum(['review', 'news', 'tip']),
  bodyHtml: z.string(),
  publishedAt: z.union([z.iso.date(), z.iso.datetime()]),
});
export type TipArticle = z.infer<typeof tipArticleSchema>;
