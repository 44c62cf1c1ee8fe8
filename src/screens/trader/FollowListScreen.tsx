import type { ReactElement } from 'react';
import { FollowList } from '../../features/social/components/FollowList';
import { FOLLOW_LIST_SEGMENTS } from '../../features/social/social.messages';
import { useMemberProfile } from '../../features/social/useMemberProfile';
import { Screen, Toolbar } from '../../ui/components/Screen';
import { SegmentedControl } from '../../ui/components/SegmentedControl';
import { formatUsername } from '../../ui/format/text';
import type { TraderScreenProps } from './routes';

export function FollowListScreen({
  navigation,
  route,
}: TraderScreenProps<'FollowList'>): ReactElement {
  const { userId, list } = route.params;
  const { data: profile } = useMemberProfile(userId);
  return (
    <Screen title={profile && formatUsername(profile.username)} onBack={navigation.goBack}>
      <Toolbar>
        <SegmentedControl
          label="Collectors"
          segments={FOLLOW_LIST_SEGMENTS}
          value={list}
          onChange={nextList => navigation.setParams({ list: nextList })}
        />
      </Toolbar>
      <FollowList
        key={list}
        userId={userId}
        listName={list}
        onOpenMember={memberId => navigation.push('MemberProfile', { userId: memberId })}
        onFindCollectors={() =>
          navigation.popTo('Tabs', { screen: 'Search', params: { scope: 'collectors' } })
        }
      />
    </Screen>
  );
}
