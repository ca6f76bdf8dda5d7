// What can be checked about the phone builds without their SDKs. Arguments choose checks by name.
import { checkBundle } from './bundles.ts';
import { checkAutolinking, checkCodegen, checkPermissions, checkProjectPaths } from './projects.ts';
import { run, Skipped } from './tools.ts';

const quietly =
  (program: string, ...args: string[]) =>
  async () =>
    void (await run(program, ...args));

const checks: Record<string, () => void | Promise<string | void>> = {
  paths: checkProjectPaths,
  permissions: checkPermissions,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  kotlin: quietly('ktlint', 'modules/**/*.kt', 'android/app/src/**/*.kt'),
  workflow: quietly('actionlint', '../../.github/workflows/phone.yml'),
  jest: quietly('npx', 'jest'),
  ios: () => checkBundle('ios'),
  android: () => checkBundle('android'),
};

const chosen = process.argv.slice(2);
for (const name of chosen.length > 0 ? chosen : Object.keys(checks)) {
  try {
    const check = checks[name];
    if (!check) throw new Error(`The checks are: ${Object.keys(checks).join(', ')}`);
    console.log('passed ', name, (await check()) ?? '');
  } catch (error) {
    console.log(error instanceof Skipped ? 'skipped' : 'FAILED ', name, (error as Error).message);
    if (!(error instanceof Skipped)) process.exitCode = 1;
  }
}
