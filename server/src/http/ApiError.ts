/** A refused request. `message` is shown to the member, so it says what to do next. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    /** The body or query field at fault, as a dotted path. */
    readonly field?: string,
  ) {
    super(message);
  }
}

/** `subject` is the member's word for the entity, such as "pair" or "trade". */
export function createNotFoundError(subject: string): ApiError {
  return new ApiError(404, 'not_found', `We couldn’t find that ${subject}.`);
}
