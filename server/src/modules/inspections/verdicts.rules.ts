import type { FailReason, VerdictRow } from '../../db/schema/inspections.js';
import { DAY_MS } from '../../time.js';
import type { SideState } from '../trades/tradeState.rules.js';

export const AUTH_RESULTS = ['pending', 'pass', 'fail'] as const;
export const MAX_INSPECTION_NOTE_LENGTH = 1000;
export const MAX_EVIDENCE_PHOTO_COUNT = 6;
export const REVIEW_WINDOW_DAYS = 14;

type AuthResult = (typeof AUTH_RESULTS)[number];

/** `label` is for the console. `description` is for the sender, and accuses nobody. */
export const FAIL_REASON_TEXT: Record<FailReason, { label: string; description: string }> = {
  not_authentic: { label: 'Not authentic', description: 'We couldn’t verify this pair' },
  condition_mismatch: {
    label: 'Condition differs',
    description: 'Condition differs from the listing',
  },
  defect: { label: 'Defect', description: 'We found a flaw that wasn’t listed' },
  wrong_size: { label: 'Wrong size', description: 'Size differs from the listing' },
  wrong_shoe: { label: 'Wrong shoe', description: 'Shoe differs from the listing' },
  box_mismatch: { label: 'Box differs', description: 'Box differs from the listing' },
  missing: { label: 'Pair missing', description: 'This pair wasn’t in the parcel' },
  other: { label: 'Other', description: 'See our authenticator’s note' },
};

/** The verdict in force: a fail supersedes a pass. */
export function findVerdict(side: SideState, itemId: string): VerdictRow | undefined {
  const verdicts = side.verdicts.filter(verdict => verdict.itemId === itemId);
  return verdicts.find(verdict => verdict.result === 'fail') ?? verdicts[0];
}

/** Oldest first. */
export function listFails(side: SideState): VerdictRow[] {
  return side.verdicts.filter(verdict => verdict.result === 'fail');
}

export function hasFailed(side: SideState): boolean {
  return listFails(side).length > 0;
}

export function hasPassed(side: SideState): boolean {
  return side.pairs.every(pair => findVerdict(side, pair.itemId)?.result === 'pass');
}

export function getAuthResult(side: SideState): AuthResult {
  if (hasFailed(side)) {
    return 'fail';
  }
  return hasPassed(side) ? 'pass' : 'pending';
}

export function isOverturned(side: SideState): boolean {
  return side.review?.outcome === 'overturned';
}

/** Null unless the side has a fail and has not used its one review. */
export function getReviewDeadline(side: SideState): number | null {
  const lastFail = listFails(side).at(-1);
  return lastFail && !side.review ? lastFail.createdAt + REVIEW_WINDOW_DAYS * DAY_MS : null;
}

export function canRequestReview(side: SideState, now: number): boolean {
  const deadline = getReviewDeadline(side);
  return deadline !== null && now <= deadline;
}

export function hasPendingReview(side: SideState): boolean {
  return side.review?.outcome === null;
}

export function canDecideReview(side: SideState, authenticatorId: string): boolean {
  return (
    hasPendingReview(side) &&
    listFails(side).every(fail => fail.authenticatorId !== authenticatorId)
  );
}
