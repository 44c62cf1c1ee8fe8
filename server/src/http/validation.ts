import type { z } from 'zod';
import { ApiError } from './ApiError.js';

/** Used where a schema sets no message of its own. */
const describeIssue: z.core.$ZodErrorMap = issue => {
  const field = issue.path?.length ? `“${issue.path.join('.')}”` : 'The request';
  if (issue.input === undefined) {
    return `${field} is missing.`;
  }
  if (issue.code === 'too_big') {
    return `${field} is over the limit of ${issue.maximum}.`;
  }
  if (issue.code === 'too_small') {
    return `${field} is under the minimum of ${issue.minimum}.`;
  }
  return `${field} isn’t valid.`;
};

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  throw new ApiError(
    422,
    'validation_failed',
    issue?.message ?? result.error.message,
    issue?.path.join('.') || undefined,
  );
}
