import type { AppContext } from '../../src/context.js';
import type { UserRow } from '../../src/db/schema/users.js';
import type { Shoe } from '../../src/modules/catalogue/catalogue.schemas.js';
import { findShoeBySku } from '../../src/modules/catalogue/catalogue.service.js';
import { getUser } from '../../src/modules/members/members.service.js';
import type { StandIns } from '../standIns/standIns.js';
import type { AccountName } from './data/collectors.js';
import { SKUS, type ShoeKey } from './data/shoes.js';

export const HOURS_PER_DAY = 24;

export interface DemoContext extends AppContext {
  standIns: StandIns;
  userIds: Map<AccountName, string>;
  /** Raw pixels by stock image URL. */
  photoScenes: Map<string, Buffer>;
}

export interface DemoEvent {
  hoursAgo: number;
  applyEvent(context: DemoContext): unknown;
}

export function requireValue<Value>(value: Value | null | undefined, description: string): Value {
  if (value === null || value === undefined) {
    throw new Error(`The demo data requires ${description}, which does not exist`);
  }
  return value;
}

export function getDemoUser(context: DemoContext, accountName: AccountName): UserRow {
  return getUser(context, requireValue(context.userIds.get(accountName), `account ${accountName}`));
}

export function getDemoShoe(context: AppContext, shoeKey: ShoeKey): Shoe {
  return requireValue(findShoeBySku(context, null, SKUS[shoeKey]), `SKU ${SKUS[shoeKey]}`);
}
