/** Amounts are counted in sen and distances in hundredths of a kilometre, so both are integers. */

const UNIT_PATTERN = /^(RM|MYR)\s*|\s*(RM|MYR|km)$/gi;

/** Each pattern captures the whole part, with its group separators, and the decimals. */
const NUMBER_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 19.9 and 12,50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,234.50
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{0,2})$/, // 1.234,50
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d{0,2}))?$/, // 1 234.50
];

/** Returns typed `text` in hundredths, or null unless it is a number with at most 2 decimals. */
export function parseHundredths(text: string): number | null {
  // NFKC turns the full-width digits and marks of a Chinese keyboard into ASCII.
  const number = text.normalize('NFKC').trim().replace(UNIT_PATTERN, '');
  const match = NUMBER_PATTERNS.map((pattern) => pattern.exec(number)).find(Boolean);
  if (!match || !/\d/.test(number)) return null;
  const [, wholePart = '', decimals = ''] = match;
  return Number(wholePart.replace(/\D/g, '') + decimals.padEnd(2, '0'));
}

/** Rounds half up to the sen, as the server does. */
export function computeMileageAmount(distanceHundredths: number, rateMinorUnits: number): number {
  return Math.floor((distanceHundredths * rateMinorUnits + 50) / 100);
}
