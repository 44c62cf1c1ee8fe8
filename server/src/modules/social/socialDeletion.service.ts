import type { AppContext } from '../../context.js';
import { deleteUserActivities } from '../feed/activity.repository.js';
import { deleteUserBlocks } from './blocks.repository.js';
import { deleteUserFollows } from './follows.repository.js';

/** Removes the user's follows, blocks and Following entries, and corrects other members' counters. */
export function deleteSocialData({ db }: AppContext, userId: string): void {
  deleteUserFollows(db, userId);
  deleteUserBlocks(db, userId);
  deleteUserActivities(db, userId);
}
