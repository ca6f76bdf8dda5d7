import { resolve } from 'node:path';

export const repository = resolve(import.meta.dirname, '../..');
export const inMobile = (...parts: string[]): string => resolve(repository, 'apps/mobile', ...parts);
