import type { AppContext } from '../../context.js';
import type { UserRow } from '../../db/schema/users.js';
import { attachMedia, releaseMedia } from '../media/media.service.js';
import { updateUser } from '../members/members.repository.js';
import type { User } from './account.schemas.js';
import { getAccount } from './account.service.js';

export function replaceAvatar(context: AppContext, user: UserRow, avatarUrl: string | null): User {
  attachMedia(context, user.id, avatarUrl === null ? [] : [avatarUrl], 'public');
  releaseMedia(context, user.avatarUrl === null ? [] : [user.avatarUrl]);
  return getAccount(context, updateUser(context.db, user.id, { avatarUrl }));
}
