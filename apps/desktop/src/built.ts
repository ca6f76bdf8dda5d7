import { fileURLToPath } from 'node:url';

/** A path in the build's output. The bundle lies as deep as this file does, so it is right for both. */
export const builtPath = (path: string): string =>
  fileURLToPath(new URL(`../../../dist/${path}`, import.meta.url));
