import type { Mailer } from './mail/Mailer.js';
import type { MediaStorage } from './media/MediaStorage.js';

export interface Providers {
  mailer: Mailer;
  mediaStorage: MediaStorage;
}
