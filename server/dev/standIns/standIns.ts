import type { Mailer } from '../../src/providers/mail/Mailer.js';
import { createDiskMediaStorage } from '../../src/providers/media/diskMediaStorage.js';
import type { Providers } from '../../src/providers/providers.js';
import type { Clock } from '../../src/time.js';
import { createAdjustableClock, type AdjustableClock } from './adjustableClock.js';
import { createMailbox, type Mailbox } from './mailbox.js';
import type { StandInStore } from './StandInStore.js';

export interface StandIns {
  clock: AdjustableClock;
  mailbox: Mailbox;
}

export function createStandIns(store: StandInStore, baseClock: Clock): StandIns {
  return { clock: createAdjustableClock(store, baseClock), mailbox: createMailbox(store) };
}

export function createDevProviders(
  standIns: StandIns,
  dataDirectory: string,
  mailer: Mailer = standIns.mailbox,
): Providers {
  return { mailer, mediaStorage: createDiskMediaStorage(dataDirectory) };
}
