// Builds before npm packs the project or installs it from git.
import { ensureBuilt } from './setup/checkout.js';
import { repairGlobalGitInstall } from './setup/git-install.js';
import { ensureRecentNode } from './setup/node.js';

await ensureRecentNode();
ensureBuilt();
repairGlobalGitInstall();
