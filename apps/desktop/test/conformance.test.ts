import { databaseSuite } from '@wireless-printing/core/conformance/database';
import { engineSuite } from '@wireless-printing/core/conformance/engine';
import { filesSuite } from '@wireless-printing/core/conformance/files';
import { createRig } from '@wireless-printing/testing/rig';
import { afterAll, describe, test } from 'vitest';

const rig = await createRig();
const phone = await createRig({ route: 'phone' });
afterAll(() => Promise.all([rig.close(), phone.close()]));

describe.each([
  ['files', filesSuite, rig.files],
  ['database', databaseSuite, rig.database],
  ['engine in worker threads', engineSuite, rig],
  ['engine behind the string bridge in Chromium', engineSuite, phone],
])('%s', (_name, suite, subject: any) => {
  test.each(Object.entries(suite))('%s', (_sentence, check) => check(subject));
});
