import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '@wireless-printing/core/errors';
import type { Printer } from '@wireless-printing/core/model/printer';
import type { PrinterDescription } from '@wireless-printing/core/ports/printer-client';

/** The last description stays when a later check fails, so that Preview keeps the printer's sheets. */
export interface PrinterStatus {
  description?: PrinterDescription;
  failure?: Failure | null;
}

interface State {
  known: Printer[];
  /** Null for the system dialog. */
  chosenId: string | null;
  statuses: Record<string, PrinterStatus>;
}

const initialState: State = { known: [], chosenId: null, statuses: {} };

export const printersSlice = createSlice({
  name: 'printers',
  initialState,
  reducers: {
    loaded: (state, { payload }: PayloadAction<Omit<State, 'statuses'>>) => ({ ...state, ...payload }),
    checked(state, { payload: { id, ...status } }: PayloadAction<PrinterStatus & { id: string }>) {
      const next = { ...state.statuses[id], ...status };
      // An equal answer must not make Preview draw its sheets again.
      if (JSON.stringify(next) !== JSON.stringify(state.statuses[id])) state.statuses[id] = next;
    },
  },
  selectors: { chosen: ({ known, chosenId }) => known.find(({ id }) => id === chosenId) ?? null },
});
