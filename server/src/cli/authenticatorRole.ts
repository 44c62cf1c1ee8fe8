import type { AppContext } from '../context.js';
import type { UserRow } from '../db/schema/users.js';
import { findOrCreateUser } from '../modules/account/account.service.js';
import { revokeAllSessions } from '../modules/auth/sessions.service.js';
import { findUserByEmail, updateUser } from '../modules/members/members.repository.js';
import { CommandError } from './command.js';

/** Also signs the user out, so that no device keeps data cached under the previous role. */
function changeRole(context: AppContext, userId: string, role: UserRow['role']): void {
  updateUser(context.db, userId, { role });
  revokeAllSessions(context, userId);
}

/** Creates the account if `email` has none. */
export function grantAuthenticatorRole(context: AppContext, email: string): void {
  context.transactions.runAtomically(() => {
    const user = findOrCreateUser(context, email);
    if (user.role === 'authenticator') {
      return;
    }
    if (user.username !== null) {
      throw new CommandError(
        `${email} has a trader profile. Authenticators cannot trade, so use another address.`,
      );
    }
    changeRole(context, user.id, 'authenticator');
  });
}

export function revokeAuthenticatorRole(context: AppContext, email: string): void {
  context.transactions.runAtomically(() => {
    const user = findUserByEmail(context.db, email);
    if (user?.role !== 'authenticator') {
      throw new CommandError(`${email} is not an authenticator.`);
    }
    changeRole(context, user.id, 'trader');
  });
}
