import type { JWTVerifyGetKey } from 'jose';
import type { Mailer } from './mail/Mailer.js';
import type { MediaStorage } from './media/MediaStorage.js';
import type { PaymentProvider } from './payments/PaymentProvider.js';
import type { ShippingProvider } from './shipping/ShippingProvider.js';
import type { SupportProvider } from './support/SupportProvider.js';

export interface Providers {
  appleKeys: JWTVerifyGetKey;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  payments: PaymentProvider;
  shipping: ShippingProvider;
  support: SupportProvider;
}
