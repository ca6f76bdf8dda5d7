// The entry of every npm script: sets the checkout up, then runs the task named by the first argument.
import { ensureBuilt } from './setup/checkout.js';
import { ensureRecentNode } from './setup/node.js';

await ensureRecentNode();
ensureBuilt();
const [task = 'test', ...args] = process.argv.slice(2);
(await import('./tasks.ts')).runTask(task, args);
