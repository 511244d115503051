import type { Claim, NewClaimRequest } from '@/services/generated/types.gen';

import { parseHundredths } from '../amounts';

export const MAX_RECEIPT_COUNT = 5;
export const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_PLACE_LENGTH = 120;

/** A maximum in hundredths, and the error codes of the field. */
const AMOUNT_RULE = { maximum: 1_000_000, invalid: 'invalid_amount', tooLarge: 'amount_too_large' };
const DISTANCE_RULE = {
  maximum: 200_000,
  invalid: 'invalid_distance',
  tooLarge: 'distance_too_large',
};

/** The codes of what is merely missing, which a draft may be. */
const INCOMPLETE_CODES = ['required', 'not_positive', 'category_required', 'receipt_required'];

/** What the user typed. The names are the API's, so that its field errors find their fields. */
export type ClaimFormValues = {
  kind: Claim['kind'];
  amount: string;
  category: string | null;
  date: string;
  fromPlace: string;
  toPlace: string;
  distanceKm: string;
  description: string;
};

export type SaveIntent = 'draft' | 'submit';

type ErrorCodes = Partial<Record<keyof ClaimFormValues | 'receiptUrls', string>>;

export function createEmptyValues(today: string): ClaimFormValues {
  return {
    kind: 'expense',
    amount: '',
    category: null,
    date: today,
    fromPlace: '',
    toPlace: '',
    distanceKm: '',
    description: '',
  };
}

export function convertDraftToValues(draft: Claim): ClaimFormValues {
  const { kind, category, date, fromPlace, toPlace, description } = draft;
  const minorUnits = kind === 'expense' ? draft.amount.minorUnits : 0;
  const amount = minorUnits > 0 ? (minorUnits / 100).toFixed(2) : '';
  const distanceKm = draft.distanceKm ? String(draft.distanceKm) : '';
  return { kind, amount, category, date, fromPlace, toPlace, distanceKm, description };
}

export function convertValuesToRequest(values: ClaimFormValues): NewClaimRequest {
  const { kind, category, date, fromPlace, toPlace, description } = values;
  if (kind === 'expense') {
    const minorUnits = parseHundredths(values.amount) ?? 0;
    return { kind, date, description, category, amount: { minorUnits, currency: 'MYR' } };
  }
  const hundredths = parseHundredths(values.distanceKm);
  const distanceKm = hundredths === null ? null : hundredths / 100;
  return { kind, date, description, fromPlace, toPlace, distanceKm };
}

function findNumberError(text: string, rule: typeof AMOUNT_RULE): string | undefined {
  if (text.trim() === '') return 'required';
  const hundredths = parseHundredths(text);
  if (hundredths === null) return rule.invalid;
  if (hundredths === 0) return 'not_positive';
  return hundredths > rule.maximum ? rule.tooLarge : undefined;
}

export const findDistanceError = (text: string) => findNumberError(text, DISTANCE_RULE);

export const findReceiptError = (kind: Claim['kind'], receiptCount: number) =>
  kind === 'expense' && receiptCount === 0 ? 'receipt_required' : undefined;

const findBlankError = (text: string) => (text.trim() === '' ? 'required' : undefined);

/** Returns the error code of each invalid field, in the order of the form. */
export function findErrorCodes(
  values: ClaimFormValues,
  { intent, receiptCount }: { intent: SaveIntent; receiptCount: number },
): ErrorCodes {
  const codes: ErrorCodes =
    values.kind === 'expense'
      ? {
          receiptUrls: findReceiptError(values.kind, receiptCount),
          amount: findNumberError(values.amount, AMOUNT_RULE),
          description: findBlankError(values.description),
          category: values.category ? undefined : 'category_required',
        }
      : {
          fromPlace: findBlankError(values.fromPlace),
          toPlace: findBlankError(values.toPlace),
          distanceKm: findDistanceError(values.distanceKm),
          description: findBlankError(values.description),
        };
  return Object.fromEntries(
    Object.entries(codes).filter(
      ([, code]) => code && (intent === 'submit' || !INCOMPLETE_CODES.includes(code)),
    ),
  );
}
