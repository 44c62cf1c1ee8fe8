import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Shoe, ShoeSubmission } from '../../core/api/generated/types';

export type AuthenticatorStackParams = {
  Console: undefined;
  Scanner: undefined;
  Inspection: { tradeId: string; userId?: string | null };
  Dispatch: { tradeId: string; senderId: string };
  HeldParcelAddress: { tradeId: string; senderId: string };
  CatalogueReview: undefined;
  ApproveShoe: { submission: ShoeSubmission };
  MergeShoe: { shoe: Shoe };
};

export type AuthenticatorScreenProps<Name extends keyof AuthenticatorStackParams> =
  NativeStackScreenProps<AuthenticatorStackParams, Name>;
