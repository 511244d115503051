import AxeBuilder from '@axe-core/playwright';
import { type ElementHandle, expect, type Locator, type Page } from '@playwright/test';

import { type Locale, LOCALES } from '@/i18n/locales';

import { API_URL } from './environment';
import { setAirplaneMode } from './phone';

type Variant = { locale: Locale; colorScheme: 'light' | 'dark'; width: number };

const DEFAULT_VARIANT: Variant = { locale: 'en', colorScheme: 'light', width: 390 };

const ALL_VARIANTS = LOCALES.flatMap((locale) =>
  (['light', 'dark'] as const).flatMap((colorScheme) =>
    [390, 320].map((width) => ({ locale, colorScheme, width })),
  ),
);

const getVariantName = ({ locale, colorScheme, width }: Variant) =>
  `${locale}-${colorScheme}-${width}`;

/** SCREENSHOT_VARIANTS=en-light-390,ms-dark-320 limits a run to those variants. */
const VARIANTS = ALL_VARIANTS.filter(
  (variant) => process.env.SCREENSHOT_VARIANTS?.includes(getVariantName(variant)) ?? true,
);

/** Layout events and list measurements each take a frame. */
async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 3; frameIndex += 1)
      await new Promise(requestAnimationFrame);
    const eagerImages = [...document.images].filter((image) => image.loading !== 'lazy');
    await Promise.allSettled(eagerImages.map((image) => image.decode()));
  });
}

async function applyVariant(page: Page, { locale, colorScheme, width }: Variant): Promise<void> {
  // react-native-web misses a colour scheme change that arrives in the same frame as a render.
  await page.emulateMedia({ colorScheme });
  await waitForLayout(page);
  await page.setViewportSize({ width, height: width === 320 ? 640 : 844 });
  await page.evaluate((newLocale) => globalThis.switchLocale(newLocale), locale);
  await waitForLayout(page);
}

export async function expectNoSeriousViolations(page: Page, name: string): Promise<void> {
  // A phone scrolls by touch, so a scroll view needs no keyboard focus.
  const { violations } = await new AxeBuilder({ page })
    .disableRules('scrollable-region-focusable')
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 160)}`);
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}

async function expectNoConsoleWarnings(page: Page, name: string): Promise<void> {
  // Chromium itself logs each failed request, and the error and offline states cause those.
  const warnings = (await page.consoleMessages())
    .filter((message) => message.type() === 'warning' || message.type() === 'error')
    .map((message) => message.text())
    .filter((text) => !/^(Failed to load resource|WebSocket connection)/.test(text));
  const errors = (await page.pageErrors()).map(({ message }) => message);
  expect.soft([...warnings, ...errors], `console of ${name}`).toEqual([]);
}

async function submitForm(page: Page, button: ElementHandle<Element>): Promise<void> {
  await button.click();
  await waitForLayout(page);
  await page.waitForFunction((element) => element.ariaBusy !== 'true', button);
  await waitForLayout(page);
}

type CaptureOptions = {
  /** Scrolled into view in each variant, for a state that is below the first screenful. */
  scrollTarget?: Locator;
  /** Pressed in each variant, because a form translates its errors when it is submitted. */
  submitButton?: Locator;
};

/** Saves the current state as screenshots/<variant>/<name>.png in each variant, and audits it. */
export async function captureScreen(
  page: Page,
  name: string,
  options: CaptureOptions = {},
): Promise<void> {
  // A locator matches English text, so each is resolved before the language changes.
  const scrollTarget = await options.scrollTarget?.elementHandle();
  const submitButton = await options.submitButton?.elementHandle();
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    if (submitButton) await submitForm(page, submitButton);
    await scrollTarget?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await page.screenshot({
      path: `screenshots/${getVariantName(variant)}/${name}.png`,
      animations: 'disabled',
    });
  }
  await applyVariant(page, { ...DEFAULT_VARIANT, colorScheme: 'dark' });
  await expectNoSeriousViolations(page, `${name} in the dark theme`);
  await applyVariant(page, DEFAULT_VARIANT);
  await expectNoSeriousViolations(page, name);
  await expectNoConsoleWarnings(page, name);
}

/** Captures the screen at `path` while loading, failed, and offline with nothing cached. */
export async function captureQueryStates(page: Page, name: string, path: string): Promise<void> {
  await page.addInitScript(() => {
    if (sessionStorage.getItem('clearsCache')) localStorage.removeItem('account:queryCache');
  });
  await page.evaluate(() => sessionStorage.setItem('clearsCache', 'true'));
  await page.route(`${API_URL}/**`, () => {});
  await page.goto(path);
  await page.getByRole('progressbar').first().waitFor();
  await captureScreen(page, `${name}-loading`);

  await page.unroute(`${API_URL}/**`);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await page.getByRole('button', { name: 'Retry' }).first().waitFor();
  await captureScreen(page, `${name}-error`);

  await setAirplaneMode(page, true);
  await captureScreen(page, `${name}-offline-uncached`);
  await page.evaluate(() => sessionStorage.removeItem('clearsCache'));
  await setAirplaneMode(page, false);
}
