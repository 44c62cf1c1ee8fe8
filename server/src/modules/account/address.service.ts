import type { AppContext } from '../../context.js';
import type { UserRow } from '../../db/schema/users.js';
import { addressHeldReturns } from '../shipments/shippingAddress.service.js';
import type { User } from './account.schemas.js';
import { getAccount } from './account.service.js';
import { upsertAddress } from './address.repository.js';
import { normaliseAddress, type Address } from './address.schemas.js';

/** A trade keeps the address of its checkout, so only a return with no address takes this one. */
export function saveAddress(context: AppContext, user: UserRow, input: Address): User {
  const address = normaliseAddress(input);
  upsertAddress(context.db, user.id, address);
  addressHeldReturns(context, user.id, address);
  return getAccount(context, user);
}
