import type { MemberEvent } from '../api/generated/types';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

/** `ready` follows every successful connection. `rejected` means that the server refused the token. */
export type RealtimeEvent = MemberEvent | { type: 'ready' } | { type: 'rejected' };

export interface MemberEventSource {
  /** Returns a function that unsubscribes. */
  addListener(listener: (event: RealtimeEvent) => void): () => void;
}

/** Keeps one authenticated WebSocket open, reconnecting with jittered exponential backoff. */
export class RealtimeClient implements MemberEventSource {
  private readonly listeners = new Set<(event: RealtimeEvent) => void>();
  private readonly socketUrl: string;
  private readonly token: string;
  private socket: WebSocket | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(apiUrl: string, token: string) {
    this.socketUrl = `${apiUrl.replace(/^http/, 'ws')}/socket`;
    this.token = token;
  }

  addListener(listener: (event: RealtimeEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  openSocket(): void {
    const socket = new WebSocket(this.socketUrl);
    this.socket = socket;
    socket.onopen = () => socket.send(JSON.stringify({ type: 'authenticate', token: this.token }));
    socket.onmessage = message => {
      this.failureCount = 0;
      this.emitEvent(JSON.parse(message.data));
    };
    // Every error is followed by a close event, which schedules the retry.
    socket.onerror = () => undefined;
    socket.onclose = event => {
      if (event.code === UNAUTHENTICATED_CLOSE_CODE) {
        this.emitEvent({ type: 'rejected' });
      }
      this.scheduleRetry();
    };
  }

  closeSocket(): void {
    clearTimeout(this.retryTimer);
    if (this.socket) {
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }

  private emitEvent(event: RealtimeEvent): void {
    this.listeners.forEach(listener => listener(event));
  }

  private scheduleRetry(): void {
    const maxDelay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => this.openSocket(), maxDelay * (0.5 + Math.random() / 2));
  }
}
