import { HttpStatusCode } from 'axios';
import { io, type Socket } from 'socket.io-client';

import { SECOND_MS } from '@/utils/dates';

import type { Credentials } from './Credentials';
import type { ApiErrorBody } from './generated/types.gen';
import { REQUEST_TIMEOUT_MS } from './httpClient';
import { createNetworkError, createResponseError, createTimeoutError } from './requestErrors';

const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
const SESSION_EXPIRED = 'session_expired';

/** `isReconnect` is true when events can have been missed since the screens fetched their data. */
type ConnectListener = (connection: { isReconnect: boolean }) => void;

/** The random part spreads out the phones that lost one server at the same moment. */
export function getRetryDelayMs(failureCount: number, randomFraction: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (1 - randomFraction / 2);
}

/** The app's one Socket.IO connection. `useSocketConnection` starts and stops it. */
export class SocketClient {
  private readonly socket: Socket;
  private readonly connectListeners = new Set<ConnectListener>();
  private isStarted = false;
  /** Increases with each attempt and stop, so that an attempt which awaited a token can tell. */
  private attemptNumber = 0;
  private failureCount = 0;
  private hasRefreshedToken = false;
  private hasBeenInterrupted = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    apiUrl: string,
    private readonly getCredentials: () => Credentials | null,
  ) {
    this.socket = io(apiUrl, {
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
      // The library does not reconnect after a refusal or a server-side disconnect.
      reconnection: false,
      timeout: REQUEST_TIMEOUT_MS,
    });
    this.socket.on('connect', () => this.handleConnect());
    this.socket.on('connect_error', (error) => this.handleConnectError(error));
    this.socket.on('disconnect', () => this.scheduleRetry());
  }

  get isConnected(): boolean {
    return this.socket.connected;
  }

  /** Connects now, unless a connection is open or opening. */
  start(): void {
    if (this.isStarted && this.retryTimer === undefined) return;
    this.isStarted = true;
    void this.connect({ refreshesToken: false });
  }

  stop(): void {
    this.isStarted = false;
    this.attemptNumber += 1;
    this.failureCount = 0;
    this.hasRefreshedToken = false;
    this.hasBeenInterrupted = true;
    this.cancelRetry();
    this.socket.disconnect();
    // The library would send a buffered event on the next connection, perhaps another employee's.
    this.socket.sendBuffer = [];
  }

  /** Returns the unsubscribe function. */
  subscribe<Payload>(event: string, listener: (payload: Payload) => void): () => void {
    this.socket.on(event, listener);
    return () => void this.socket.off(event, listener);
  }

  subscribeToConnect(listener: ConnectListener): () => void {
    this.connectListeners.add(listener);
    return () => void this.connectListeners.delete(listener);
  }

  /** Rejects as an HTTP request does, and at once while disconnected. */
  async emitWithAck<Result extends object>(event: string, payload: object): Promise<Result> {
    if (!this.socket.connected) throw createNetworkError();
    const acknowledgement: Result | { error: ApiErrorBody } = await this.socket
      .timeout(REQUEST_TIMEOUT_MS)
      .emitWithAck(event, payload)
      .catch(() =>
        Promise.reject(this.socket.connected ? createTimeoutError() : createNetworkError()),
      );
    if (!('error' in acknowledgement)) return acknowledgement;
    const { error } = acknowledgement;
    // Reconnecting finds out whether the session has ended, and then signs the user out.
    if (error.code === SESSION_EXPIRED) this.socket.disconnect();
    // An acknowledgement has no status of its own.
    throw createResponseError(HttpStatusCode.BadRequest, error);
  }

  private async connect({ refreshesToken }: { refreshesToken: boolean }): Promise<void> {
    this.cancelRetry();
    const attemptNumber = ++this.attemptNumber;
    const credentials = this.getCredentials();
    if (!credentials) return;
    try {
      if (refreshesToken) {
        await credentials.refresh();
        this.hasRefreshedToken = true;
      }
      const token = await credentials.getAccessToken();
      if (attemptNumber !== this.attemptNumber) return;
      this.socket.auth = { token };
      this.socket.connect();
    } catch {
      if (attemptNumber === this.attemptNumber) this.scheduleRetry();
    }
  }

  private handleConnect(): void {
    this.failureCount = 0;
    this.hasRefreshedToken = false;
    const isReconnect = this.hasBeenInterrupted;
    this.connectListeners.forEach((listener) => listener({ isReconnect }));
  }

  private handleConnectError(error: Error): void {
    if (error.message === SESSION_EXPIRED && !this.hasRefreshedToken) {
      void this.connect({ refreshesToken: true });
    } else {
      this.scheduleRetry();
    }
  }

  private scheduleRetry(): void {
    this.hasBeenInterrupted = true;
    if (!this.isStarted || this.retryTimer !== undefined) return;
    const delayMs = getRetryDelayMs(this.failureCount++, Math.random());
    this.retryTimer = setTimeout(() => void this.connect({ refreshesToken: false }), delayMs);
  }

  private cancelRetry(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }
}
