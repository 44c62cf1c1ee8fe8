import { randomUUID } from 'node:crypto';
import type { Mailer, MailMessage } from '../../src/providers/mail/Mailer.js';
import type { StandInStore } from './StandInStore.js';

export interface Mailbox extends Mailer {
  /** Newest first. Without `to`, lists every recipient's messages. */
  listMessages(to?: string): MailMessage[];
}

export function createMailbox(store: StandInStore): Mailbox {
  const messages = store.openCollection<MailMessage>('mail');
  return {
    sendMail: async message => messages.setValue(randomUUID(), message),
    listMessages: to =>
      messages
        .listValues()
        .filter(message => !to || message.to === to.toLowerCase())
        .reverse(),
  };
}
