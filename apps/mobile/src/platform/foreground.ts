import type { Unsubscribe } from '@wireless-printing/core/async';
import { AppState } from 'react-native';

/** Calls back each time the app returns to the front. */
export function onForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
