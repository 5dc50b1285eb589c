import { configureStore } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { compareReducer } from './compareSlice';
import { libraryReducer } from './librarySlice';
import { playbackReducer } from './playbackSlice';
import { renderReducer } from './renderSlice';

export const store = configureStore({
  reducer: { library: libraryReducer, render: renderReducer, playback: playbackReducer, compare: compareReducer },
  // These development checks walk the whole state on every action, waveforms and loudness series included.
  middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
});

export type RootState = ReturnType<typeof store.getState>;

export const useAppSelector = useSelector.withTypes<RootState>();
