import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthenticatorStackParams = {
  Console: undefined;
  CatalogueReview: undefined;
};

export type AuthenticatorScreenProps<Name extends keyof AuthenticatorStackParams> =
  NativeStackScreenProps<AuthenticatorStackParams, Name>;
