import { and, eq } from 'drizzle-orm';
import { closetItems } from '../../src/db/schema/closet.js';
import { WILLINGNESS } from '../../src/modules/closet/closet.rules.js';
import type { ClosetItemInput } from '../../src/modules/closet/closet.schemas.js';
import { addClosetItem, addClosetItems } from '../../src/modules/closet/closet.service.js';
import { COLLECTORS, type Username } from './data/collectors.js';
import type { ShoeKey } from './data/shoes.js';
import { getDemoShoe, getDemoUser, type DemoContext } from './demoContext.js';
import { uploadShoePhotos } from './photos.js';

export interface PairSpec {
  shoe: ShoeKey;
  /** Defaults to the owner's size. */
  sizeUS?: number;
  willingness?: keyof typeof WILLINGNESS;
  /** Makes the pair lightly used, with photos. */
  flawNote?: string;
}

export function createDeadstockInput(shoeId: string, sizeUS: number): ClosetItemInput {
  return {
    shoeId,
    sizeUS,
    condition: 'deadstock',
    hasBox: true,
    willingness: WILLINGNESS.open,
    photoUrls: [],
  };
}

/** Adds `pairs` as one batch, which is one Following entry. */
export async function addPairs(
  context: DemoContext,
  username: Username,
  pairs: PairSpec[],
): Promise<void> {
  const owner = getDemoUser(context, username);
  const inputs: ClosetItemInput[] = [];
  for (const { shoe: shoeKey, sizeUS, willingness = 'open', flawNote } of pairs) {
    const shoe = getDemoShoe(context, shoeKey);
    inputs.push({
      ...createDeadstockInput(shoe.id, sizeUS ?? COLLECTORS[username].sizeUS),
      willingness: WILLINGNESS[willingness],
      ...(flawNote && {
        condition: 'used',
        flawNote,
        photoUrls: await uploadShoePhotos(context, owner.id, shoe, ['side', 'toe', 'heel']),
      }),
    });
  }
  addClosetItems(context, owner, inputs);
}

/** The id of the collector's requestable pair of that shoe and size, which is added if they have none. */
export function findOrAddPair(
  context: DemoContext,
  username: Username,
  shoeKey: ShoeKey,
  sizeUS: number,
): string {
  const owner = getDemoUser(context, username);
  const shoeId = getDemoShoe(context, shoeKey).id;
  const existingPair = context.db
    .select({ id: closetItems.id })
    .from(closetItems)
    .where(
      and(
        eq(closetItems.ownerId, owner.id),
        eq(closetItems.shoeId, shoeId),
        eq(closetItems.sizeUS, sizeUS),
        eq(closetItems.isRequestable, true),
      ),
    )
    .get();
  return (existingPair ?? addClosetItem(context, owner, createDeadstockInput(shoeId, sizeUS))).id;
}
