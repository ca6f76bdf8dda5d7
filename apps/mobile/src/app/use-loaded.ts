import { toFailure, type Failure } from '@wireless-printing/core/errors';
import { useEffect, useState } from 'react';

export interface Loaded<T> {
  value?: T;
  failure?: Failure;
}

/** Runs a memoised `load`, and again whenever `watch` fires. The last value stays while the next one loads. */
export function useLoaded<T>(
  load: (signal: AbortSignal) => Promise<T>,
  watch?: (changed: () => void) => () => void,
): Loaded<T> {
  const [state, setState] = useState<Loaded<T>>({});
  useEffect(() => {
    let controller: AbortController | undefined;
    function run() {
      controller?.abort();
      const { signal } = (controller = new AbortController());
      load(signal).then(
        (value) => signal.aborted || setState({ value }),
        (error: unknown) => signal.aborted || setState({ failure: toFailure(error) }),
      );
    }
    run();
    const stop = watch?.(run);
    return () => {
      stop?.();
      controller?.abort();
    };
  }, [load, watch]);
  return state;
}
