import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { printSettingsSchema, type PrintSettings } from '@wireless-printing/core/model/print-settings';
import { paperForRegion } from '@wireless-printing/core/paper';
import { region } from '../../platform/locale';

export const settingsSlice = createSlice({
  name: 'defaults',
  initialState: printSettingsSchema.parse({ paperSize: paperForRegion(region) }),
  reducers: { changed: (_state, { payload }: PayloadAction<PrintSettings>) => payload },
});
