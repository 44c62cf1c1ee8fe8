import { IdRegistry } from './IdRegistry.js';

/** A member as a small integer. */
export type MemberKey = number;

/** A requestable pair's rowid and owner as one number. A newer pair has a greater key. */
export type ListingKey = number;

/** Leaves 29 of a number's 53 integer bits for the rowid. */
const KEYS_PER_ROW = 2 ** 24;

const memberIds = new IdRegistry();

export function encodeMemberKey(userId: string): MemberKey {
  return memberIds.getIndex(userId);
}

export function decodeMemberKey(key: MemberKey): string {
  return memberIds.getId(key);
}

export function encodeListingKey(rowId: number, ownerId: string): ListingKey {
  return rowId * KEYS_PER_ROW + encodeMemberKey(ownerId);
}

export function getRowId(key: ListingKey): number {
  return Math.floor(key / KEYS_PER_ROW);
}

export function getOwnerKey(key: ListingKey): MemberKey {
  return key - getRowId(key) * KEYS_PER_ROW;
}

export function compareNewestFirst(first: ListingKey, second: ListingKey): number {
  return second - first;
}

export function countOwners(keys: readonly ListingKey[]): number {
  return new Set(keys.map(getOwnerKey)).size;
}
