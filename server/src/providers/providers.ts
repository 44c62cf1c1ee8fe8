import type { JWTVerifyGetKey } from 'jose';
import type { AppleTokenProvider } from './apple/AppleTokenProvider.js';
import type { Mailer } from './mail/Mailer.js';
import type { MediaStorage } from './media/MediaStorage.js';
import type { PaymentProvider } from './payments/PaymentProvider.js';
import type { ShippingProvider } from './shipping/ShippingProvider.js';
import type { SupportProvider } from './support/SupportProvider.js';

export interface Providers {
  appleKeys: JWTVerifyGetKey;
  /** Null without a Sign in with Apple key. */
  appleTokens: AppleTokenProvider | null;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  payments: PaymentProvider;
  shipping: ShippingProvider;
  support: SupportProvider;
}
