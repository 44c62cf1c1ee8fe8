import { hash } from 'node:crypto';
import { grantAuthenticatorRole } from '../../src/cli/authenticatorRole.js';
import { findOrCreateUser, updateProfile } from '../../src/modules/account/account.service.js';
import { saveAddress } from '../../src/modules/account/address.service.js';
import { submitUnlistedShoe } from '../../src/modules/catalogue/unlistedShoes.service.js';
import { addClosetItem } from '../../src/modules/closet/closet.service.js';
import { importPairs } from '../../src/modules/imports/imports.service.js';
import { markRead } from '../../src/modules/notifications/inbox.service.js';
import { followMember } from '../../src/modules/social/follows.service.js';
import { saveWishlistItem } from '../../src/modules/wishlist/wishlist.service.js';
import { CLOSET_ADDITIONS, IMPORTED_ROWS, WISHLIST_ADDITIONS } from './data/closets.js';
import {
  AUTHENTICATOR_NAMES,
  COLLECTORS,
  formatDemoEmail,
  LOCATIONS,
  MAIN_FOLLOWEES,
  MAIN_USERNAME,
  USERNAMES,
  type Username,
} from './data/collectors.js';
import { MENS_SKUS, UNLISTED_SHOE, type ShoeKey } from './data/shoes.js';
import {
  getDemoShoe,
  getDemoUser,
  HOURS_PER_DAY,
  requireValue,
  type DemoContext,
  type DemoEvent,
} from './demoContext.js';
import { addPairs, createDeadstockInput, type PairSpec } from './pairs.js';

const SIGN_UP_HOURS_AGO = 160 * HOURS_PER_DAY;
const INBOX_READ_HOURS_AGO = 7;
const GENERATED_WISHLIST_COUNT = 4;
const GENERATED_FOLLOW_COUNT = 4;
/** One entry for each pair of a generated Closet. */
const GENERATED_WILLINGNESS: PairSpec['willingness'][] = [
  'untouchable',
  'open',
  'maybe',
  'open',
  'open',
  'open',
];

/** A permutation that depends only on `seed` and the values. */
function shuffleValues<Value extends string>(values: Value[], seed: string): Value[] {
  return values
    .map(value => ({ value, sortKey: hash('sha256', seed + value) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ value }) => value);
}

function createAccounts(context: DemoContext): void {
  for (const accountName of [...USERNAMES, ...AUTHENTICATOR_NAMES]) {
    context.userIds.set(accountName, findOrCreateUser(context, formatDemoEmail(accountName)).id);
  }
  AUTHENTICATOR_NAMES.forEach(name => grantAuthenticatorRole(context, formatDemoEmail(name)));
  USERNAMES.forEach((username, index) => {
    const { fullName, sizeUS, brands } = COLLECTORS[username];
    const { street, ...locality } = requireValue(LOCATIONS[index % LOCATIONS.length], 'a location');
    const user = getDemoUser(context, username);
    updateProfile(context, user, { username, sizeUS, favouriteBrands: brands });
    saveAddress(context, user, {
      name: fullName,
      line1: `${41 + index} ${street}`,
      line2: null,
      ...locality,
    });
  });
}

function addFollows(context: DemoContext, username: Username): void {
  const followees: Username[] =
    username === MAIN_USERNAME
      ? MAIN_FOLLOWEES
      : [
          MAIN_USERNAME,
          'tomlaces',
          ...shuffleValues(USERNAMES, username).slice(0, GENERATED_FOLLOW_COUNT),
        ];
  for (const followee of followees.filter(name => name !== username)) {
    followMember(context, getDemoUser(context, username), getDemoUser(context, followee).id);
  }
}

function addWishlistShoe(
  context: DemoContext,
  username: Username,
  shoe: ShoeKey,
  sizes = [COLLECTORS[username].sizeUS],
): void {
  saveWishlistItem(context, getDemoUser(context, username), getDemoShoe(context, shoe).id, sizes);
}

/** Fills a Closet and a Wishlist with distinct shoes of the collector's favourite brands. */
async function generateCollection(context: DemoContext, username: Username): Promise<void> {
  const shoes = shuffleValues(Object.keys(MENS_SKUS) as ShoeKey[], username).filter(shoe =>
    COLLECTORS[username].brands.includes(getDemoShoe(context, shoe).brand),
  );
  const pairs = shoes
    .slice(0, GENERATED_WILLINGNESS.length)
    .map((shoe, index) => ({ shoe, willingness: GENERATED_WILLINGNESS[index] }));
  await addPairs(context, username, pairs);
  shoes
    .slice(pairs.length, pairs.length + GENERATED_WISHLIST_COUNT)
    .forEach(shoe => addWishlistShoe(context, username, shoe));
}

async function createCommunity(context: DemoContext): Promise<void> {
  createAccounts(context);
  USERNAMES.forEach(username => addFollows(context, username));
  await importPairs(context, getDemoUser(context, MAIN_USERNAME), {
    rows: IMPORTED_ROWS,
    fileName: 'my-collection.csv',
  });
  for (const username of USERNAMES.filter(name => name !== MAIN_USERNAME)) {
    await generateCollection(context, username);
  }
}

/** Gives the console's catalogue review an entry. */
function addUnlistedPair(context: DemoContext): void {
  const owner = getDemoUser(context, 'noah_nb');
  const shoe = submitUnlistedShoe(context, owner.id, UNLISTED_SHOE);
  addClosetItem(context, owner, createDeadstockInput(shoe.id, COLLECTORS.noah_nb.sizeUS));
}

function markInboxesRead(context: DemoContext): void {
  context.userIds.forEach(userId => markRead(context, userId));
}

export function listCommunityEvents(): DemoEvent[] {
  return [
    { hoursAgo: SIGN_UP_HOURS_AGO, applyEvent: createCommunity },
    ...CLOSET_ADDITIONS.map(([hoursAgo, owner, ...pairs]): DemoEvent => ({
      hoursAgo,
      applyEvent: context => addPairs(context, owner, pairs),
    })),
    ...WISHLIST_ADDITIONS.map(([hoursAgo, owner, shoe, sizes]): DemoEvent => ({
      hoursAgo,
      applyEvent: context => addWishlistShoe(context, owner, shoe, sizes),
    })),
    { hoursAgo: HOURS_PER_DAY, applyEvent: addUnlistedPair },
    { hoursAgo: INBOX_READ_HOURS_AGO, applyEvent: markInboxesRead },
  ];
}
