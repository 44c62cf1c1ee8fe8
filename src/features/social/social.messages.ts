import type { Collector, MemberProfile, MemberReport } from '../../core/api/generated/types';
import { formatCount, joinDetails } from '../../ui/format/text';

export const REPORT_REASON_LABELS: Record<MemberReport['reason'], string> = {
  counterfeit: 'Fake or misleading pairs',
  scam: 'Scam or off-app deal',
  harassment: 'Harassment',
  spam: 'Spam',
  other: 'Something else',
};

export function describeCollector({ sizeUS, completedTrades }: Collector): string {
  return joinDetails(sizeUS !== null && `US ${sizeUS}`, formatCount(completedTrades, 'trade'));
}

export const FOLLOW_LIST_SEGMENTS = [
  { value: 'followers', label: 'Followers' },
  { value: 'following', label: 'Following' },
] as const;

/** Null when neither Wishlist matches. */
export function describeMatches(profile: MemberProfile): string | null {
  const theirPairCount = profile.theirMatchingItemIds.length;
  const myPairCount = profile.myMatchingItemIds.length;
  const clauses = [
    theirPairCount > 0 && `have ${formatCount(theirPairCount, 'pair')} on your Wishlist`,
    myPairCount > 0 && `want ${myPairCount} of your pairs`,
  ].filter(Boolean);
  return clauses.length > 0 ? `They ${clauses.join(' and ')}.` : null;
}
