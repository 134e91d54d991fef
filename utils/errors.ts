/** An expected refusal whose `message` is user text and is displayed unchanged. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}

/** Returns the message of a `UserFacingError`, or `fallbackMessage` for any other `error`. */
export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof UserFacingError ? error.message : fallbackMessage;
}
