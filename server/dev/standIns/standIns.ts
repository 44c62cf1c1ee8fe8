import { createLocalJWKSet } from 'jose';
import type { Mailer } from '../../src/providers/mail/Mailer.js';
import { createDiskMediaStorage } from '../../src/providers/media/diskMediaStorage.js';
import type { Providers } from '../../src/providers/providers.js';
import type { Clock } from '../../src/time.js';
import { createAdjustableClock, type AdjustableClock } from './adjustableClock.js';
import { FaultInjector } from './FaultInjector.js';
import { createMailbox, type Mailbox } from './mailbox.js';
import { createPaymentStandIn, type PaymentStandIn } from './paymentStandIn.js';
import {
  createShippingStandIn,
  type LabelRenderer,
  type ShippingStandIn,
} from './shippingStandIn.js';
import type { StandInStore } from './StandInStore.js';
import { createSupportStandIn, type SupportStandIn } from './supportStandIn.js';

export interface StandIns {
  store: StandInStore;
  clock: AdjustableClock;
  mailbox: Mailbox;
  faults: FaultInjector;
  payments: PaymentStandIn;
  shipping: ShippingStandIn;
  support: SupportStandIn;
}

export function createStandIns(
  store: StandInStore,
  baseClock: Clock,
  renderLabel?: LabelRenderer,
): StandIns {
  const faults = new FaultInjector();
  return {
    store,
    clock: createAdjustableClock(store, baseClock),
    mailbox: createMailbox(store),
    faults,
    payments: createPaymentStandIn(store, faults),
    shipping: createShippingStandIn(store, faults, renderLabel),
    support: createSupportStandIn(store, faults),
  };
}

export function createDevProviders(
  standIns: StandIns,
  dataDirectory: string,
  mailer: Mailer = standIns.mailbox,
): Providers {
  const { payments, shipping, support } = standIns;
  return {
    appleKeys: createLocalJWKSet({ keys: [] }),
    appleTokens: null,
    mailer,
    mediaStorage: createDiskMediaStorage(dataDirectory),
    payments,
    shipping,
    support,
  };
}
