import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MemberProfile } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { EmptyState } from '../../../ui/components/EmptyState';
import { Row } from '../../../ui/components/Layout';
import { Notice, OfflineNote } from '../../../ui/components/Notice';
import { QueryView, type QueryState } from '../../../ui/components/QueryView';
import { Footer, ScrollBody } from '../../../ui/components/Screen';
import { TrustedProgress } from '../../account/components/TrustedProgress';
import { useCurrentUser } from '../../account/useAccount';
import type { ProfileActions } from '../ProfileActions';
import { describeMatches } from '../social.messages';
import { FollowButton } from './FollowButton';
import { MemberCollections, type MemberCollectionsProps } from './MemberCollections';
import { ProfileHeader, ProfileSkeleton } from './ProfileHeader';
import { UnblockButton } from './UnblockButton';

interface ProfileProps extends Omit<MemberCollectionsProps, 'userId'> {
  profile: MemberProfile;
}

function OwnProfile({ profile, actions, onRefresh }: ProfileProps): ReactElement {
  return (
    <MemberCollections userId={profile.id} actions={actions} onRefresh={onRefresh}>
      <ProfileHeader profile={profile} onOpenFollowList={actions.openFollowList} />
      {!profile.trusted && <TrustedProgress />}
    </MemberCollections>
  );
}

function BlockedProfile({ profile, actions, onRefresh }: ProfileProps): ReactElement {
  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        <ProfileHeader profile={profile} onOpenFollowList={actions.openFollowList} />
        <EmptyState
          icon="account-cancel-outline"
          title={profile.isBlocked ? 'You blocked them' : 'Not available'}
          message="You can’t follow each other or exchange offers."
        />
      </ScrollBody>
      {profile.isBlocked && (
        <Footer>
          <OfflineNote action="unblock" />
          <UnblockButton member={profile} />
        </Footer>
      )}
    </>
  );
}

function CollectorProfile({ profile, actions, onRefresh }: ProfileProps): ReactElement {
  const matchSummary = describeMatches(profile);
  return (
    <>
      <MemberCollections userId={profile.id} actions={actions} onRefresh={onRefresh}>
        <ProfileHeader profile={profile} onOpenFollowList={actions.openFollowList} />
        {matchSummary !== null && <Notice tone="accent" icon="heart" message={matchSummary} />}
      </MemberCollections>
      <Footer>
        <OfflineNote action="follow or offer" />
        <Row gap={8} align="stretch" wraps>
          <FollowButton collector={profile} variant="secondary" style={styles.followButton} />
          <Button
            label="Make offer"
            onPress={() => actions.openOfferBuilder(profile)}
            style={styles.offerButton}
          />
        </Row>
      </Footer>
    </>
  );
}

function LoadedProfile(props: ProfileProps): ReactElement {
  const currentUser = useCurrentUser();
  if (props.profile.id === currentUser.id) {
    return <OwnProfile {...props} />;
  }
  return props.profile.canInteract ? (
    <CollectorProfile {...props} />
  ) : (
    <BlockedProfile {...props} />
  );
}

interface MemberProfileViewProps {
  query: QueryState<MemberProfile>;
  actions: ProfileActions;
}

export function MemberProfileView({ query, actions }: MemberProfileViewProps): ReactElement {
  return (
    <QueryView query={query} skeleton={<ProfileSkeleton />}>
      {profile => <LoadedProfile profile={profile} actions={actions} onRefresh={query.refetch} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  followButton: { flexGrow: 2, minWidth: 112 },
  offerButton: { flexGrow: 5 },
});
