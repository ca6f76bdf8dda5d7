import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { bundle, DIST, FOR_NODE, ifStale } from './bundle.ts';

export const buildDesktop = (): Promise<void> =>
  ifStale('desktop', async () => {
    const outdir = join(DIST, 'desktop/command');
    rmSync(outdir, { recursive: true, force: true });
    return (await bundle({ ...FOR_NODE, entryPoints: ['apps/desktop/src/main.ts'], splitting: true, outdir }))
      .inputs;
  });
