import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useActionCounts } from '../features/trade-list/useTradeList';
import { ClosetScreen } from '../screens/trader/ClosetScreen';
import { FeedScreen } from '../screens/trader/FeedScreen';
import { ProfileScreen } from '../screens/trader/ProfileScreen';
import type { TraderTabParams } from '../screens/trader/routes';
import { SearchScreen } from '../screens/trader/SearchScreen';
import { TradesScreen } from '../screens/trader/TradesScreen';
import { STACK_OPTIONS } from './NavigationRoot';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TraderTabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TraderTabs(): ReactElement {
  const { offerCount, tradeCount } = useActionCounts();
  return (
    <Tabs.Navigator screenOptions={STACK_OPTIONS} tabBar={renderTabBar}>
      <Tabs.Screen name="Feed" component={FeedScreen} />
      <Tabs.Screen name="Search" component={SearchScreen} />
      <Tabs.Screen name="Closet" component={ClosetScreen} />
      <Tabs.Screen
        name="Trades"
        component={TradesScreen}
        options={{ tabBarBadge: offerCount + tradeCount }}
      />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
