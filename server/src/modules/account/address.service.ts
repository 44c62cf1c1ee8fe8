import type { AppContext } from '../../context.js';
import type { UserRow } from '../../db/schema/users.js';
import type { User } from './account.schemas.js';
import { getAccount } from './account.service.js';
import { upsertAddress } from './address.repository.js';
import type { Address } from './address.schemas.js';

export function saveAddress(context: AppContext, user: UserRow, address: Address): User {
  upsertAddress(context.db, user.id, address);
  return getAccount(context, user);
}
