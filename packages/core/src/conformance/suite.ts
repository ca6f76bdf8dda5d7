import { toFailure, type ErrorCode } from '../errors.ts';

/** What every adapter of a port must do, by sentence. It needs no test runner, so a phone can run it too. */
export type Suite<Subject> = Record<string, (subject: Subject) => Promise<void>>;

/** Compares as JSON. */
export function expectEqual(actual: unknown, expected: unknown): void {
  const [got, wanted] = [JSON.stringify(actual), JSON.stringify(expected)];
  if (got !== wanted) throw new Error(`Expected ${wanted} but got ${got}`);
}

export async function expectRejection(work: Promise<unknown>, code?: ErrorCode): Promise<void> {
  const failure = await work.then(() => null, toFailure);
  if (!failure) throw new Error('Expected a rejection');
  if (code) expectEqual(failure.code, code);
}
