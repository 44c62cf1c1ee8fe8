import type { UserRow } from '../../db/schema/users.js';

/** Bounds the Following feed, which reads one index range for each followed member. */
export const MAX_FOLLOWING_COUNT = 2000;

export const SUGGESTION_COUNT = 10;

export const REPORT_REASONS = ['counterfeit', 'scam', 'harassment', 'spam', 'other'] as const;

export const MAX_REPORT_NOTE_LENGTH = 1000;

export interface SuggestionCandidate {
  user: UserRow;
  hasActivity: boolean;
}

/** Orders by recent activity, then favourite brands shared with `viewer`, then followers. */
export function rankSuggestions(viewer: UserRow, candidates: SuggestionCandidate[]): UserRow[] {
  return candidates
    .map(candidate => ({
      ...candidate,
      sharedBrandCount: candidate.user.favouriteBrands.filter(brand =>
        viewer.favouriteBrands.includes(brand),
      ).length,
    }))
    .sort(
      (first, second) =>
        Number(second.hasActivity) - Number(first.hasActivity) ||
        second.sharedBrandCount - first.sharedBrandCount ||
        second.user.followerCount - first.user.followerCount,
    )
    .map(candidate => candidate.user);
}
