import type {ErrorCode} from '../../types/errors';

/** `message` is for programmers and never holds a secret. Screens translate `code`. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}

/** Rejection handler for work whose failure needs no reaction. */
export function ignoreError(): void {}

/** Returns a rejection handler that gives `code` to any error that is not yet an `AppError`. */
export function rethrowAs(code: ErrorCode): (error: unknown) => never {
  return error => {
    throw error instanceof AppError ? error : new AppError(code, String(error));
  };
}
