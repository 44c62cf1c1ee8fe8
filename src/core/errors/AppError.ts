import { isAxiosError } from 'axios';
import type { ErrorBody } from '../api/generated/types';

/** An error whose `message` can be shown to the member. */
export class AppError extends Error {
  readonly code: string;
  readonly field?: string;
  /** Undefined when no response arrived. */
  readonly status?: number;

  constructor({ code, message, field }: ErrorBody, status?: number) {
    super(message);
    this.code = code;
    this.field = field;
    this.status = status;
  }

  /** Whether the same request might succeed if it is sent again. */
  get isRetryable(): boolean {
    return this.status === undefined || this.status >= 500;
  }
}

export const OFFLINE_ERROR = {
  code: 'offline',
  message: 'You’re offline. Reconnect and try again.',
};
const UNREACHABLE_ERROR = {
  code: 'unreachable',
  message: 'We couldn’t reach Crosslace. Check your connection and try again.',
};
const UNEXPECTED_ERROR = { code: 'unexpected', message: 'Something went wrong. Try again.' };

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  if (!isAxiosError<ErrorBody | undefined>(error)) {
    return new AppError(UNEXPECTED_ERROR);
  }
  if (!error.response) {
    return new AppError(UNREACHABLE_ERROR);
  }
  const { data, status } = error.response;
  return new AppError(data?.code ? data : UNEXPECTED_ERROR, status);
}
