export interface AppleTokenProvider {
  /** Resolves to a refresh token. `authorizationCode` works once, for five minutes. */
  exchangeCode(authorizationCode: string): Promise<string>;
  /** Ends the member's authorisation of this app. Idempotent. */
  revokeToken(refreshToken: string): Promise<void>;
}
