import { customAlphabet } from 'nanoid/non-secure';

/** Unique, not secret. Lower case, because ids name files on case-blind file systems. */
export const newId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 16);
