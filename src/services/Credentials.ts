import { HttpStatusCode } from 'axios';

import { MINUTE_MS } from '@/utils/dates';

import { getApiError } from './apiErrors';
import type { TokenPair } from './generated/types.gen';

/** Shorter than the access token's 60 minutes, so that a request rarely has to be repeated. */
const REFRESH_AFTER_MS = 55 * MINUTE_MS;

/** `receivedAtMs` is on the phone's clock, so a wrong clock does not affect the token's age. */
export type StoredTokens = TokenPair & { receivedAtMs: number };

type CredentialsOptions = {
  employeeId: string;
  tokens: StoredTokens;
  requestTokens: (refreshToken: string) => Promise<TokenPair>;
  onRefresh: (tokens: StoredTokens) => void;
  /** Called only when the server refuses the refresh token, never after a network failure. */
  onRefusal: () => void;
};

/** The tokens of one sign-in. */
export class Credentials {
  readonly employeeId: string;
  tokens: StoredTokens;
  private readonly options: CredentialsOptions;
  private pendingRefresh: Promise<void> | null = null;

  constructor(options: CredentialsOptions) {
    this.options = options;
    this.employeeId = options.employeeId;
    this.tokens = options.tokens;
  }

  async getAccessToken(): Promise<string> {
    if (Date.now() - this.tokens.receivedAtMs > REFRESH_AFTER_MS) await this.refresh();
    return this.tokens.accessToken;
  }

  /** Concurrent calls share one request. */
  refresh(): Promise<void> {
    this.pendingRefresh ??= this.replaceTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private async replaceTokens(): Promise<void> {
    try {
      const tokens = await this.options.requestTokens(this.tokens.refreshToken);
      this.tokens = { ...tokens, receivedAtMs: Date.now() };
      this.options.onRefresh(this.tokens);
    } catch (error) {
      if (getApiError(error)?.status === HttpStatusCode.Unauthorized) this.options.onRefusal();
      throw error;
    }
  }
}
