import { temporaryPath } from '@wireless-printing/core/storage/paths';
import { useCallback, useEffect } from 'react';
import { files } from '../platform/files';
import { useLoaded, type Loaded } from './use-loaded';

const discard = (path: string) => void files.remove(path).catch(() => undefined);

/** The address of a picture that a memoised `draw` writes. The file lasts only while it is shown. */
export function useDrawing(
  draw: (outputPath: string, signal: AbortSignal) => Promise<unknown>,
): Loaded<string> {
  const load = useCallback(
    async (signal: AbortSignal) => {
      const path = temporaryPath('jpg');
      await draw(path, signal);
      if (signal.aborted) discard(path);
      return path;
    },
    [draw],
  );
  const { value: path, failure } = useLoaded(load);
  useEffect(() => (path ? () => discard(path) : undefined), [path]);
  return { value: path && files.uri(path), failure };
}
