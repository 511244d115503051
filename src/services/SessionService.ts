import { HttpStatusCode } from 'axios';

import type { SecureStorageService } from '@/device/secureStorage';
import type { PersistentStore } from '@/store';
import { endSession, setSessionStatus, startSession } from '@/store/session';

import { getApiError } from './apiErrors';
import { Credentials, type StoredTokens } from './Credentials';
import { refreshTokens, signIn, signOut } from './generated/sdk.gen';
import type { CredentialsRequest, TokenPair } from './generated/types.gen';
import { createAnonymousHttpClient } from './httpClient';

const TOKENS_KEY = 'tokens';
const UNREVOKED_TOKENS_KEY = 'unrevokedRefreshTokens';

type SessionOptions = PersistentStore & {
  secureStorage: SecureStorageService;
  loadAccountData: (employeeId: string) => Promise<void>;
  clearAccountData: () => Promise<void>;
};

/** Starts, restores and ends the session. It alone reads and writes the stored tokens. */
export class SessionService {
  credentials: Credentials | null = null;
  private readonly options: SessionOptions;
  private readonly anonymousHttp = createAnonymousHttpClient();
  private pendingCleanup: Promise<void> = Promise.resolve();

  constructor(options: SessionOptions) {
    this.options = options;
  }

  /** Runs at launch and needs no network. */
  async restore(): Promise<void> {
    const { employee, isBiometricsEnabled } = this.options.store.getState().session;
    if (!employee) {
      // The iOS keychain survives a reinstall, and a sign-out can be interrupted.
      await this.clearStoredData();
    } else if (isBiometricsEnabled) {
      this.options.store.dispatch(setSessionStatus('locked'));
    } else {
      await this.unlock();
    }
  }

  /** Reads the stored tokens. With biometrics on, call it only after a successful check. */
  async unlock(): Promise<void> {
    const { store, secureStorage } = this.options;
    const { employee } = store.getState().session;
    const storedTokens = await secureStorage.getItem(TOKENS_KEY);
    if (!employee || !storedTokens) return this.end({ hasExpired: true });
    await this.activate(employee.id, JSON.parse(storedTokens) as StoredTokens);
    store.dispatch(setSessionStatus('signedIn'));
  }

  async signIn(body: CredentialsRequest): Promise<void> {
    const { store, flushStore, secureStorage } = this.options;
    const { employee, ...tokenPair } = (await signIn({ body, axios: this.anonymousHttp })).data;
    await this.pendingCleanup.catch(() => this.clearStoredData());
    const lockedEmployee = store.getState().session.employee;
    if (lockedEmployee) await this.queueRevocation();
    if (lockedEmployee && lockedEmployee.id !== employee.id) await this.end({ hasExpired: false });

    const tokens = { ...tokenPair, receivedAtMs: Date.now() };
    await secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
    await this.activate(employee.id, tokens);
    store.dispatch(startSession(employee));
    await flushStore();
    void this.revokeEndedSessions();
  }

  /** Works offline: the server is told once it can be reached, which also stops its pushes. */
  async signOut(): Promise<void> {
    await this.queueRevocation();
    await this.end({ hasExpired: false });
    void this.revokeEndedSessions();
  }

  async revokeEndedSessions(): Promise<void> {
    for (const refreshToken of await this.readUnrevokedTokens()) {
      try {
        const { accessToken } = await this.requestTokens(refreshToken);
        await signOut({ auth: accessToken, axios: this.anonymousHttp });
      } catch (error) {
        if (getApiError(error)?.status !== HttpStatusCode.Unauthorized) return;
      }
      const unrevokedTokens = await this.readUnrevokedTokens();
      await this.writeUnrevokedTokens(unrevokedTokens.filter((token) => token !== refreshToken));
    }
  }

  private async activate(employeeId: string, tokens: StoredTokens): Promise<void> {
    await this.options.loadAccountData(employeeId);
    const credentials: Credentials = new Credentials({
      employeeId,
      tokens,
      requestTokens: (refreshToken) => this.requestTokens(refreshToken),
      onRefresh: (newTokens) => {
        if (this.credentials !== credentials) return;
        void this.options.secureStorage.setItem(TOKENS_KEY, JSON.stringify(newTokens));
      },
      onRefusal: () => {
        if (this.credentials === credentials) void this.end({ hasExpired: true });
      },
    });
    this.credentials = credentials;
  }

  private end(reason: { hasExpired: boolean }): Promise<void> {
    this.credentials = null;
    this.options.store.dispatch(endSession(reason));
    this.pendingCleanup = this.options.flushStore().then(() => this.clearStoredData());
    return this.pendingCleanup;
  }

  private async clearStoredData(): Promise<void> {
    await this.options.secureStorage.removeItem(TOKENS_KEY);
    await this.options.clearAccountData();
  }

  private async requestTokens(refreshToken: string): Promise<TokenPair> {
    return (await refreshTokens({ body: { refreshToken }, axios: this.anonymousHttp })).data;
  }

  private async queueRevocation(): Promise<void> {
    const storedTokens = await this.options.secureStorage.getItem(TOKENS_KEY);
    if (!storedTokens) return;
    const { refreshToken } = JSON.parse(storedTokens) as StoredTokens;
    await this.writeUnrevokedTokens([...(await this.readUnrevokedTokens()), refreshToken]);
  }

  private async readUnrevokedTokens(): Promise<string[]> {
    const storedValue = await this.options.secureStorage.getItem(UNREVOKED_TOKENS_KEY);
    return JSON.parse(storedValue ?? '[]') as string[];
  }

  private writeUnrevokedTokens(tokens: string[]): Promise<void> {
    return this.options.secureStorage.setItem(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens));
  }
}
