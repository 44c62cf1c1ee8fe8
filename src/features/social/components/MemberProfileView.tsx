import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MemberProfile } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Column, Row } from '../../../ui/components/Layout';
import { Notice, OfflineNote } from '../../../ui/components/Notice';
import { Footer } from '../../../ui/components/Screen';
import { SegmentedControl } from '../../../ui/components/SegmentedControl';
import { useCurrentUser } from '../../account/useAccount';
import { describeMatches } from '../social.messages';
import type { FollowListName } from '../social.service';
import { FollowButton } from './FollowButton';
import { MemberCloset, MemberWishlist, type MemberCollectionProps } from './MemberCollection';
import { ProfileHeader } from './ProfileHeader';
import { UnblockButton } from './UnblockButton';

const SEGMENTS = [
  { value: 'closet', label: 'Closet' },
  { value: 'wishlist', label: 'Wishlist' },
] as const;

const COLLECTIONS = { closet: MemberCloset, wishlist: MemberWishlist };

interface ProfileActionsProps {
  profile: MemberProfile;
  onMakeOffer(): void;
}

function ProfileActions({ profile, onMakeOffer }: ProfileActionsProps): ReactElement {
  if (profile.isBlocked) {
    return (
      <>
        <Notice icon="account-cancel-outline" message="You blocked this collector." />
        <UnblockButton member={profile} />
      </>
    );
  }
  if (!profile.canInteract) {
    return <Notice message="You can’t follow this collector or send them offers." />;
  }
  return (
    <>
      <OfflineNote action="follow or send an offer" />
      <Row gap={8} align="stretch">
        <FollowButton collector={profile} variant="secondary" style={styles.followButton} />
        <Button label="Make offer" onPress={onMakeOffer} style={styles.offerButton} />
      </Row>
    </>
  );
}

interface MemberProfileViewProps
  extends ProfileActionsProps, Omit<MemberCollectionProps, 'userId' | 'header'> {
  onOpenFollowList(listName: FollowListName): void;
}

export function MemberProfileView({
  profile,
  onMakeOffer,
  onOpenFollowList,
  ...collectionProps
}: MemberProfileViewProps): ReactElement {
  const [segment, setSegment] = useState<keyof typeof COLLECTIONS>('closet');
  const isCurrentUser = useCurrentUser().id === profile.id;
  const matchSummary = describeMatches(profile);
  const Collection = COLLECTIONS[segment];
  return (
    <>
      <Collection
        userId={profile.id}
        header={
          <Column gap={12} style={styles.header}>
            <ProfileHeader profile={profile} onOpenFollowList={onOpenFollowList} />
            {matchSummary !== null && <Notice tone="accent" icon="heart" message={matchSummary} />}
            <SegmentedControl
              label="Collection"
              segments={SEGMENTS}
              value={segment}
              onChange={setSegment}
            />
          </Column>
        }
        {...collectionProps}
      />
      {!isCurrentUser && (
        <Footer>
          <ProfileActions profile={profile} onMakeOffer={onMakeOffer} />
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 12 },
  followButton: { flex: 2 },
  offerButton: { flex: 3 },
});
