import { watchJobs } from '../features/jobs/actions';
import { loadPrinters } from '../features/printers/actions';
import { loadDefaults } from '../features/settings/actions';
import { clearSharedCopy } from '../platform/share';
import { entitlements, indexer, library } from './services';

let launched: Promise<true> | undefined;

async function start(): Promise<true> {
  await library.open();
  await Promise.all([watchJobs(), loadPrinters(), loadDefaults()]);
  indexer.start();
  // Nothing waits for these, and each is tried again at the next launch.
  void Promise.allSettled([entitlements.refresh(), clearSharedCopy()]);
  return true;
}

/** Once for each run of the app: Android may mount the screens again while a job is going on. */
export const launch = () => (launched ??= start());
