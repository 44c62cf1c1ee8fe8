import type { IncomingMessage } from 'node:http';
import type { UserRow } from '../db/schema/users.js';
import { ApiError } from './ApiError.js';
import type { Access } from './route.js';

export function readBearerToken(request: IncomingMessage): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function assertAccess(access: Access, user: UserRow | undefined): void {
  if (access === 'public') {
    return;
  }
  if (!user) {
    throw new ApiError(401, 'unauthenticated', 'Your session has ended. Sign in again.');
  }
  if (access === 'authenticator' && user.role !== 'authenticator') {
    throw new ApiError(403, 'forbidden', 'Only centre staff can do this.');
  }
  if (access === 'trader' && user.role !== 'trader') {
    throw new ApiError(403, 'forbidden', 'Authenticator accounts can’t collect or trade.');
  }
  if (access === 'trader' && user.username === null) {
    throw new ApiError(403, 'profile_required', 'Finish setting up your profile first.');
  }
}
