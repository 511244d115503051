import { type BrowserContext, type Page, test as base } from '@playwright/test';

import { signIn } from './phone';
import { type Account, resetDatabase } from './server';

export { expect } from '@playwright/test';

type Fixtures = {
  emptyDatabase: undefined;
  /** Opens another phone, with its own storage, signed in as `account`. */
  openPhone: (account: Account, path?: string) => Promise<Page>;
};

export const test = base.extend<Fixtures>({
  emptyDatabase: [
    async ({}, provide) => {
      await resetDatabase();
      await provide(undefined);
    },
    { auto: true },
  ],

  openPhone: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (account, path) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      await signIn(page, account, path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
