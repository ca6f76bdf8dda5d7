import type { Annotation, Edits } from '@wireless-printing/core/model/annotation';
import { useState } from 'react';

interface History {
  past: Edits[];
  edits: Edits;
  future: Edits[];
  /** Changes that share a run, such as the letters of a word or the steps of a drag, are undone together. */
  run?: string;
}

export type EditHistory = ReturnType<typeof useEdits>;

export const NO_EDITS: Edits = { marks: [], values: {} };

export function useEdits(draft: Edits | null) {
  const [{ past, edits, future }, setHistory] = useState<History>({
    past: draft ? [NO_EDITS] : [],
    edits: draft ?? NO_EDITS,
    future: [],
  });
  const change = (next: (edits: Edits) => Edits, run?: string) =>
    setHistory((old) => ({
      past: run && run === old.run ? old.past : [...old.past, old.edits],
      edits: next(old.edits),
      future: [],
      run,
    }));

  return {
    edits,
    canUndo: past.length > 0,
    canRedo: future.length > 0,
    undo: () =>
      setHistory({ past: past.slice(0, -1), edits: past.at(-1) ?? edits, future: [edits, ...future] }),
    redo: () => setHistory({ past: [...past, edits], edits: future[0] ?? edits, future: future.slice(1) }),
    /** Adds the mark, or replaces the one with its id. */
    put: (mark: Annotation, run?: string) =>
      change((old) => {
        const known = old.marks.some(({ id }) => id === mark.id);
        return {
          ...old,
          marks: known
            ? old.marks.map((other) => (other.id === mark.id ? mark : other))
            : [...old.marks, mark],
        };
      }, run),
    remove: (id: string) => change((old) => ({ ...old, marks: old.marks.filter((mark) => mark.id !== id) })),
    fill: (name: string, value: string[], run?: string) =>
      change((old) => ({ ...old, values: { ...old.values, [name]: value } }), run),
  };
}
