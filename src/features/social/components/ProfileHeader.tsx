import type { ReactElement } from 'react';
import type { MemberProfile } from '../../../core/api/generated/types';
import { Avatar } from '../../../ui/components/Avatar';
import { ChipScroller } from '../../../ui/components/Chip';
import { Column, Row } from '../../../ui/components/Layout';
import { Pill } from '../../../ui/components/Pill';
import { Skeleton, SkeletonBlock } from '../../../ui/components/Skeleton';
import { Stat } from '../../../ui/components/Stat';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { formatNumber, formatUsername, joinDetails } from '../../../ui/format/text';
import { formatDate } from '../../../ui/format/time';
import { useIsNarrowLayout } from '../../../ui/hooks/useIsNarrowLayout';
import { createThemedStyles } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';
import { FOLLOW_LIST_SEGMENTS } from '../social.messages';
import type { FollowListName } from '../social.service';

const AVATAR_SIZE = 56;
/** A longer username does not fit beside the avatar in the heading type. */
const MAX_HEADING_USERNAME_LENGTH = 14;

function ProfilePills({ profile }: { profile: MemberProfile }): ReactElement | null {
  const { trusted, favouriteBrands } = profile;
  const label = joinDetails(
    trusted && 'Trusted Trader',
    favouriteBrands.length > 0 && `Collects ${favouriteBrands.join(', ')}`,
  );
  return label === '' ? null : (
    <ChipScroller>
      <Row accessible aria-label={label} gap={6}>
        {trusted && <Pill label="Trusted Trader" tone="accent" icon="check-decagram" />}
        {favouriteBrands.map(brand => (
          <Pill key={brand} label={brand} />
        ))}
      </Row>
    </ChipScroller>
  );
}

interface ProfileHeaderProps {
  profile: MemberProfile;
  onOpenFollowList(listName: FollowListName): void;
}

/** A member's identity and counts. */
export function ProfileHeader({ profile, onOpenFollowList }: ProfileHeaderProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const username = formatUsername(profile.username);
  const fitsHeading = !isNarrow && username.length <= MAX_HEADING_USERNAME_LENGTH;
  const followCounts = {
    followers: formatNumber(profile.followerCount),
    following: formatNumber(profile.followingCount),
  };
  return (
    <Column gap={12}>
      <Row gap={12}>
        <Avatar member={profile} size={AVATAR_SIZE} />
        <Column flex={1}>
          <Text role="heading" variant={fitsHeading ? 'heading' : 'navigation'}>
            {username}
          </Text>
          <Text variant="caption" colour="secondaryText">
            {joinDetails(
              profile.sizeUS !== null && `US ${profile.sizeUS}`,
              `Joined ${formatDate(profile.createdAt)}`,
            )}
          </Text>
        </Column>
      </Row>
      <ProfilePills profile={profile} />
      <Row justify="space-between" gap={8} wraps style={!isNarrow && styles.countsCard}>
        <Stat label="Trades" value={formatNumber(profile.completedTrades)} />
        {FOLLOW_LIST_SEGMENTS.map(({ value: listName, label }) => (
          <Touchable
            key={listName}
            aria-label={`${label}: ${followCounts[listName]}`}
            onPress={() => onOpenFollowList(listName)}
          >
            <Stat label={label} value={followCounts[listName]} />
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

export function ProfileSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Row gap={12}>
        <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.round} />
        <Column flex={1} gap={10}>
          <SkeletonBlock width="60%" height={22} />
          <SkeletonBlock width="80%" />
        </Column>
      </Row>
      <SkeletonBlock height={70} />
      <SkeletonBlock height={46} />
      <SkeletonBlock height={200} />
    </Skeleton>
  );
}

const useStyles = createThemedStyles(colours => ({
  countsCard: {
    paddingHorizontal: 18,
    paddingVertical: 12,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colours.border,
  },
}));
