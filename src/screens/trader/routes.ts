import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TraderTabParams = {
  Feed: undefined;
  Search: { scope?: 'shoes' | 'collectors' } | undefined;
  Closet: { segment?: 'closet' | 'wishlist'; needsPhotos?: boolean } | undefined;
  Trades: { segment?: 'received' | 'sent' | 'active' | 'history' } | undefined;
  Profile: undefined;
};

export type TraderStackParams = {
  Tabs: NavigatorScreenParams<TraderTabParams> | undefined;

  AddToCloset: undefined;
  AddPair: { shoeId: string; sizeUS?: number; willingness?: 1 | 2 | 3 };
  EditPair: { itemId: string };
  PairDetail: { itemId: string };
  AddUnlistedShoe: { query?: string } | undefined;
  ImportPairs: undefined;
  AddToWishlist: { query?: string } | undefined;

  /** `sizeUS` is the selected size. The default is my size. */
  ShoeDetail: { shoeId: string; sizeUS?: number };
  /** `swapItemId` is my pair in a size swap. */
  ShoeOwners: { shoeId: string; sizes?: number[]; swapItemId?: string };
  ShoeTradeHistory: { shoeId: string };

  OfferBuilder: {
    toUserId: string;
    fromItemIds?: string[];
    toItemIds?: string[];
    cashCents?: number;
    cashPayer?: 'from' | 'to' | 'none';
  };
  CounterOffer: { offerId: string };
  OfferDetail: { offerId: string };

  Checkout: { tradeId: string };
  TradeDetail: { tradeId: string };
  TradeAddress: { tradeId: string };
  Support: { tradeId: string };

  MemberProfile: { userId: string };
  FollowList: { userId: string; list: 'followers' | 'following' };
  BlockedMembers: undefined;

  Notifications: undefined;
  NotificationSettings: undefined;
  Account: undefined;
  EditProfile: undefined;
  EditAddress: undefined;
  Passkeys: undefined;
  DeleteAccount: undefined;
};

export type TraderScreenProps<Name extends keyof TraderStackParams> = NativeStackScreenProps<
  TraderStackParams,
  Name
>;

export type TraderTabProps<Name extends keyof TraderTabParams> = CompositeScreenProps<
  BottomTabScreenProps<TraderTabParams, Name>,
  TraderScreenProps<'Tabs'>
>;
