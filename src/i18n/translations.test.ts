import { createI18n } from '.';
import { en } from './en';
import { createFormatters } from './formatters';
import type { Locale } from './locales';
import { ms } from './ms';
import { zh } from './zh';

function listTexts(node: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(node).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : listTexts(value as object, `${prefix}${name}.`),
  );
}

/** Malay and Chinese have one plural form, so English `_one` keys have no counterpart. */
function getPlaceholdersByKey(resources: object): Record<string, string[]> {
  const texts = listTexts(resources).filter(([key]) => !key.endsWith('_one'));
  return Object.fromEntries(
    texts.map(([key, text]) => [key, [...new Set(text.match(/{{\w+}}/g))].sort()]),
  );
}

it.each([
  ['Malay', ms],
  ['Chinese', zh],
])('%s has the keys and placeholders of English', (_language, resources) => {
  expect(getPlaceholdersByKey(resources)).toEqual(getPlaceholdersByKey(en));
});

describe('formatters', () => {
  const getFormatters = (locale: Locale) =>
    createFormatters({ t: createI18n(locale).t, locale, utcOffsetMinutes: 480 });

  it.each([
    ['en', '1 Mar, 07:30'],
    ['ms', '1 Mac, 07:30'],
    ['zh', '3月1日 07:30'],
  ] as const)("show an instant in the company's time zone in %s", (locale, expectedText) => {
    expect(getFormatters(locale).formatDateTime('2027-02-28T23:30:00Z')).toBe(expectedText);
  });

  it('show a duration in hours and minutes', () => {
    expect(getFormatters('en').formatDuration(467)).toBe('7h 47m');
  });

  it('show money with two decimals and its currency', () => {
    expect(getFormatters('en').formatMoney({ minorUnits: 123_450, currency: 'MYR' })).toBe(
      '1,234.50 MYR',
    );
  });
});
