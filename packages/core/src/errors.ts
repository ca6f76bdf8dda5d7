import type { Catalogue } from './strings/en/index.ts';

/** `area.name` stands for the sentence `area.errors.name` in the string catalogue. */
export type ErrorCode = {
  [Area in keyof Catalogue]: Catalogue[Area] extends { errors: infer Errors }
    ? `${Area}.${keyof Errors & string}`
    : never;
}[keyof Catalogue];

export type ErrorDetails = Record<string, string | number>;

/** An error as plain data: it can cross the bridge, sit in the store or be saved with a job. */
export interface Failure {
  code: ErrorCode;
  details: ErrorDetails;
}

/** A failure that has a sentence for the user. */
export class AppError extends Error implements Failure {
  override readonly name = 'AppError';
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, details: ErrorDetails = {}, options?: ErrorOptions) {
    super(`${code} ${JSON.stringify(details)}`, options);
    this.code = code;
    this.details = details;
  }
}

// By name, because each engine bundle has its own copy of the class.
export const isAppError = (error: unknown): error is AppError =>
  error instanceof Error && error.name === 'AppError';

export const hasCode = (error: unknown, ...codes: ErrorCode[]): boolean =>
  isAppError(error) && codes.includes(error.code);

export function toFailure(error: unknown): Failure {
  if (isAppError(error)) return { code: error.code, details: error.details };
  const reason = error instanceof Error ? error.message : String(error);
  if (/ENOSPC|no space left|disk is full|enough space/i.test(reason)) {
    return { code: 'common.diskFull', details: {} };
  }
  return { code: 'common.unexpected', details: { reason } };
}

export const errorKey = (code: ErrorCode): string => code.replace('.', '.errors.');
