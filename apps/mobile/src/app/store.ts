import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { jobsSlice } from '../features/jobs/slice';
import { printersSlice } from '../features/printers/slice';
import { settingsSlice } from '../features/settings/slice';

export const store = configureStore({ reducer: combineSlices(jobsSlice, printersSlice, settingsSlice) });
export const useAppState = useSelector.withTypes<ReturnType<typeof store.getState>>();
