import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthStackParams = {
  Welcome: undefined;
  VerifyCode: { email: string };
};

export type AuthScreenProps<Name extends keyof AuthStackParams> = NativeStackScreenProps<
  AuthStackParams,
  Name
>;
