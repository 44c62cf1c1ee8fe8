import type { AppContext } from '../../context.js';
import { createId } from '../../db/ids.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/ApiError.js';
import { formatTimestamp } from '../../time.js';
import { listBrands } from '../catalogue/catalogue.service.js';
import { resolveBrand } from '../catalogue/shoeName.rules.js';
import {
  findUserByEmail,
  findUserByUsername,
  insertUser,
  updateUser,
} from '../members/members.repository.js';
import { toMemberSummary } from '../members/members.service.js';
import type { ProfileChanges, User } from './account.schemas.js';
import { findAddress } from './address.repository.js';

/** The signed-in user's own view of their account. */
export function getAccount(context: AppContext, user: UserRow): User {
  return {
    ...toMemberSummary(user),
    email: user.email,
    sizeUS: user.sizeUS,
    favouriteBrands: user.favouriteBrands,
    role: user.role,
    hasStandingFail: user.standingFailCount > 0,
    address: findAddress(context.db, user.id) ?? null,
    createdAt: formatTimestamp(user.createdAt),
  };
}

export function findOrCreateUser({ db, clock }: AppContext, verifiedEmail: string): UserRow {
  return (
    findUserByEmail(db, verifiedEmail) ??
    insertUser(db, { id: createId(), email: verifiedEmail, createdAt: clock.getTime() })
  );
}

export function isUsernameAvailable(
  context: AppContext,
  userId: string,
  username: string,
): boolean {
  const owner = findUserByUsername(context.db, username);
  return !owner || owner.id === userId;
}

export function updateProfile(context: AppContext, user: UserRow, changes: ProfileChanges): User {
  const {
    username = user.username,
    sizeUS = user.sizeUS,
    favouriteBrands = user.favouriteBrands,
  } = changes;
  if (username !== null && !isUsernameAvailable(context, user.id, username)) {
    throw new ApiError(409, 'username_taken', 'That username is taken. Try another.', 'username');
  }
  if (username === null || sizeUS === null) {
    throw new ApiError(
      422,
      'profile_incomplete',
      'Choose a username and your shoe size.',
      username === null ? 'username' : 'sizeUS',
    );
  }
  const knownBrands = listBrands(context);
  const updatedUser = updateUser(context.db, user.id, {
    username,
    sizeUS,
    favouriteBrands: [...new Set(favouriteBrands.map(brand => resolveBrand(knownBrands, brand)))],
  });
  return getAccount(context, updatedUser);
}
