import type { ReactElement } from 'react';
import { useCurrentUser } from '../../features/account/useAccount';
import { MemberMenu } from '../../features/social/components/MemberMenu';
import { MemberProfileView } from '../../features/social/components/MemberProfileView';
import { ProfileSkeleton } from '../../features/social/components/ProfileHeader';
import { useMemberProfile } from '../../features/social/useMemberProfile';
import { QueryView } from '../../ui/components/QueryView';
import { Screen } from '../../ui/components/Screen';
import type { TraderScreenProps } from './routes';

export function MemberProfileScreen({
  navigation,
  route,
}: TraderScreenProps<'MemberProfile'>): ReactElement {
  const { userId } = route.params;
  const isCurrentUser = useCurrentUser().id === userId;
  const query = useMemberProfile(userId);
  return (
    <Screen
      title="Collector"
      onBack={navigation.goBack}
      actions={query.data && !isCurrentUser && <MemberMenu profile={query.data} />}
    >
      <QueryView query={query} skeleton={<ProfileSkeleton />}>
        {profile => (
          <MemberProfileView
            profile={profile}
            onRefresh={query.refetch}
            onOpenPair={itemId => navigation.push('PairDetail', { itemId })}
            onOpenShoe={shoeId => navigation.push('ShoeDetail', { shoeId })}
            onOpenFollowList={list => navigation.push('FollowList', { userId, list })}
            onMakeOffer={() =>
              navigation.push('OfferBuilder', {
                toUserId: userId,
                fromItemIds: profile.myMatchingItemIds.slice(0, 1),
                toItemIds: profile.theirMatchingItemIds.slice(0, 1),
              })
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
