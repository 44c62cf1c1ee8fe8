/** For a sentence. `username` is null once the member has deleted their account. */
export function formatUsername(username: string | null): string {
  return username === null ? 'a former member' : `@${username}`;
}
