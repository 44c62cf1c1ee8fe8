import { useRef, useState } from 'react';
import type { SupportMessage } from '../../core/api/generated/types';
import { createLocalId } from '../../core/createLocalId';
import { toAppError } from '../../core/errors/AppError';
import { useDraft } from '../../stores/drafts.store';
import type { UnsentMessage } from './support.service';
import { useSendSupportMessage } from './useSupportMessages';

/** A message restored from storage has no attempt, and counts as failed. */
interface SendAttempt {
  isSending?: boolean;
  errorMessage?: string;
}

export type OutboxMessage = UnsentMessage & SendAttempt;

interface SupportOutbox {
  isRestoring: boolean;
  /** Oldest first. */
  messages: OutboxMessage[];
  sendText(text: string): void;
  retryMessage(message: UnsentMessage): void;
  removeMessage(message: UnsentMessage): void;
}

/** Keeps each message in a draft until its response arrives or it appears in `storedMessages`. */
export function useSupportOutbox(
  tradeId: string,
  storedMessages: SupportMessage[] = [],
): SupportOutbox {
  const { isRestoring, draft, saveDraft, clearDraft } = useDraft<UnsentMessage[]>(
    `support-outbox:${tradeId}`,
  );
  const sendMutation = useSendSupportMessage(tradeId);
  const [attempts, setAttempts] = useState<Record<string, SendAttempt>>({});
  const storedClientIds = new Set(storedMessages.map(message => message.clientId));
  const messages = (draft?.values ?? []).filter(({ clientId }) => !storedClientIds.has(clientId));
  // A request can finish after later sends, or after the screen closes, when `messages` is stale.
  const latestMessages = useRef<UnsentMessage[] | null>(null);

  function updateMessages(update: (current: UnsentMessage[]) => UnsentMessage[]): void {
    latestMessages.current = update(latestMessages.current ?? messages);
    if (latestMessages.current.length > 0) {
      saveDraft(latestMessages.current);
    } else {
      clearDraft();
    }
  }

  function removeMessage({ clientId }: UnsentMessage): void {
    updateMessages(current => current.filter(message => message.clientId !== clientId));
  }

  async function sendMessage(message: UnsentMessage): Promise<void> {
    const recordAttempt = (attempt: SendAttempt): void =>
      setAttempts(current => ({ ...current, [message.clientId]: attempt }));
    recordAttempt({ isSending: true });
    try {
      await sendMutation.mutateAsync(message);
      removeMessage(message);
    } catch (error) {
      recordAttempt({ errorMessage: toAppError(error).message });
    }
  }

  return {
    isRestoring,
    messages: messages.map(message => ({ ...message, ...attempts[message.clientId] })),
    sendText(text) {
      const message = { clientId: createLocalId(), text };
      updateMessages(current => [...current, message]);
      sendMessage(message);
    },
    retryMessage: sendMessage,
    removeMessage,
  };
}
