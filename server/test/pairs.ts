import { createId } from '../src/db/ids.js';
import { closetItems } from '../src/db/schema/closet.js';
import { createShoe } from './shoes.js';

/** Inserts an Open deadstock pair, of a new shoe unless `overrides.shoeId` is given. */
export function createPair(server, owner, overrides = {}) {
  return server.context.db
    .insert(closetItems)
    .values({
      id: createId(),
      ownerId: owner.id,
      shoeId: overrides.shoeId ?? createShoe(server).id,
      sizeUS: 10.5,
      condition: 'deadstock',
      hasBox: true,
      willingness: 1,
      photoUrls: [],
      createdAt: server.context.clock.getTime(),
      ...overrides,
    })
    .returning()
    .get();
}
