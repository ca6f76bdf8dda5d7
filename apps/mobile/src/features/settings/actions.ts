import { printSettingsSchema, type PrintSettings } from '@wireless-printing/core/model/print-settings';
import { createPreference } from '@wireless-printing/core/storage/preferences';
import { store } from '../../app/store';
import { database } from '../../platform/database';
import { settingsSlice } from './slice';

const saved = createPreference(database, 'printDefaults', printSettingsSchema);

export async function loadDefaults(): Promise<void> {
  const defaults = await saved.get();
  if (defaults) store.dispatch(settingsSlice.actions.changed(defaults));
}

export async function saveDefaults(defaults: PrintSettings): Promise<void> {
  store.dispatch(settingsSlice.actions.changed(defaults));
  await saved.set(defaults);
}
