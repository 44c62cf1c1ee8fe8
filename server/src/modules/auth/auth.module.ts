import type { AppModule } from '../AppModule.js';
import { appleSignInRoutes } from './appleSignIn.routes.js';
import { APPLE_REVOCATION_TASK, revokeAppleTokens } from './appleTokens.service.js';
import { authRoutes } from './auth.routes.js';
import { purgeChallenges } from './challenges.service.js';
import { passkeyRoutes } from './passkeys.routes.js';
import { purgeExpiredSessions } from './sessions.service.js';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from './signInCodes.rules.js';
import { purgeSignInCodes } from './signInCodes.service.js';

export const authModule: AppModule = {
  name: 'auth',
  routes: [...authRoutes, ...passkeyRoutes, ...appleSignInRoutes],
  jobs: [purgeSignInCodes, purgeChallenges, purgeExpiredSessions],
  outboxHandlers: { [APPLE_REVOCATION_TASK]: revokeAppleTokens },
  constants: { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES },
};
