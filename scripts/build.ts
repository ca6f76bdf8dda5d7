// Builds the parts named as arguments, or all of them, into dist/.
import { buildDesktop } from './build/desktop.ts';
import { buildEngine } from './build/engine.ts';
import { buildWeb } from './build/web.ts';

const parts = Object.entries({ engine: buildEngine, desktop: buildDesktop, web: buildWeb });
const chosen = process.argv.slice(2);
await Promise.all(
  parts.filter(([name]) => chosen.length === 0 || chosen.includes(name)).map(([, build]) => build()),
);
