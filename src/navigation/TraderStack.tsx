import { useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { PushBanner } from '../features/notifications/components/PushBanner';
import { AccountScreen } from '../screens/trader/AccountScreen';
import { AddPairScreen } from '../screens/trader/AddPairScreen';
import { AddToClosetScreen } from '../screens/trader/AddToClosetScreen';
import { AddToWishlistScreen } from '../screens/trader/AddToWishlistScreen';
import { AddUnlistedShoeScreen } from '../screens/trader/AddUnlistedShoeScreen';
import { BlockedMembersScreen } from '../screens/trader/BlockedMembersScreen';
import { CheckoutScreen } from '../screens/trader/CheckoutScreen';
import { CounterOfferScreen } from '../screens/trader/CounterOfferScreen';
import { DeleteAccountScreen } from '../screens/trader/DeleteAccountScreen';
import { EditAddressScreen } from '../screens/trader/EditAddressScreen';
import { EditPairScreen } from '../screens/trader/EditPairScreen';
import { EditProfileScreen } from '../screens/trader/EditProfileScreen';
import { FollowListScreen } from '../screens/trader/FollowListScreen';
import { ImportPairsScreen } from '../screens/trader/ImportPairsScreen';
import { MemberProfileScreen } from '../screens/trader/MemberProfileScreen';
import { NotificationSettingsScreen } from '../screens/trader/NotificationSettingsScreen';
import { NotificationsScreen } from '../screens/trader/NotificationsScreen';
import { OfferBuilderScreen } from '../screens/trader/OfferBuilderScreen';
import { OfferDetailScreen } from '../screens/trader/OfferDetailScreen';
import { PairDetailScreen } from '../screens/trader/PairDetailScreen';
import { PasskeysScreen } from '../screens/trader/PasskeysScreen';
import { ShoeDetailScreen } from '../screens/trader/ShoeDetailScreen';
import { ShoeOwnersScreen } from '../screens/trader/ShoeOwnersScreen';
import { ShoeTradeHistoryScreen } from '../screens/trader/ShoeTradeHistoryScreen';
import { SupportScreen } from '../screens/trader/SupportScreen';
import { TradeAddressScreen } from '../screens/trader/TradeAddressScreen';
import { TradeDetailScreen } from '../screens/trader/TradeDetailScreen';
import type { TraderStackParams } from '../screens/trader/routes';
import { navigateToSubject } from '../screens/trader/subjectNavigation';
import { TRADER_LINKS, useLinking } from './linking';
import { NavigationRoot, STACK_OPTIONS } from './NavigationRoot';
import { TraderTabs } from './TraderTabs';

const Stack = createNativeStackNavigator<TraderStackParams>();

const NEW_MEMBER_STATE = {
  routes: [{ name: 'Tabs', params: { screen: 'Closet' } }, { name: 'AddToCloset' }],
};

export function TraderStack({ isNewMember }: { isNewMember: boolean }): ReactElement {
  const linking = useLinking(TRADER_LINKS);
  const navigationRef = useNavigationContainerRef<TraderStackParams>();
  return (
    <NavigationRoot
      ref={navigationRef}
      linking={linking}
      initialState={isNewMember ? NEW_MEMBER_STATE : undefined}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TraderTabs} />
        <Stack.Screen name="AddToCloset" component={AddToClosetScreen} />
        <Stack.Screen name="AddPair" component={AddPairScreen} />
        <Stack.Screen name="EditPair" component={EditPairScreen} />
        <Stack.Screen name="PairDetail" component={PairDetailScreen} />
        <Stack.Screen name="AddUnlistedShoe" component={AddUnlistedShoeScreen} />
        <Stack.Screen name="ImportPairs" component={ImportPairsScreen} />
        <Stack.Screen name="AddToWishlist" component={AddToWishlistScreen} />
        <Stack.Screen name="ShoeDetail" component={ShoeDetailScreen} />
        <Stack.Screen name="ShoeOwners" component={ShoeOwnersScreen} />
        <Stack.Screen name="ShoeTradeHistory" component={ShoeTradeHistoryScreen} />
        <Stack.Screen name="OfferBuilder" component={OfferBuilderScreen} />
        <Stack.Screen name="CounterOffer" component={CounterOfferScreen} />
        <Stack.Screen name="OfferDetail" component={OfferDetailScreen} />
        <Stack.Screen name="Checkout" component={CheckoutScreen} />
        <Stack.Screen name="TradeDetail" component={TradeDetailScreen} />
        <Stack.Screen name="TradeAddress" component={TradeAddressScreen} />
        <Stack.Screen name="Support" component={SupportScreen} />
        <Stack.Screen name="MemberProfile" component={MemberProfileScreen} />
        <Stack.Screen name="FollowList" component={FollowListScreen} />
        <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="EditAddress" component={EditAddressScreen} />
        <Stack.Screen name="Passkeys" component={PasskeysScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
      <PushBanner
        onOpenSubject={subject => navigateToSubject(navigationRef, subject)}
        isSubjectOnScreen={id =>
          Object.values(navigationRef.getCurrentRoute()?.params ?? {}).includes(id)
        }
      />
    </NavigationRoot>
  );
}
