import fc from 'fast-check';

import mileageCases from '../../../server/rakan/claims/tests/mileage_cases.json';
import { computeMileageAmount, parseHundredths } from './amounts';
import { type ClaimFormValues, createEmptyValues, findErrorCodes } from './form/formValues';

describe('parseHundredths', () => {
  it.each([
    ['19.9', 1990],
    ['1,234.50', 123450],
    ['RM 12', 1200],
    ['rm12.5', 1250],
    ['12 MYR', 1200],
    ['12,50', 1250],
    ['12,5', 1250],
    ['1,234', 123400],
    ['1.234,50', 123450],
    ['1 234.50', 123450],
    ['.5', 50],
    ['12.', 1200],
    ['１２．５', 1250],
    ['125 km', 12500],
  ])('reads %s as %d', (text, expected) => {
    expect(parseHundredths(text)).toBe(expected);
  });

  it.each(['', '.', 'RM', '-5', '1.234', '0,123', '12,34,5', '12 50', '1e3', '1.2.3', 'abc'])(
    'refuses "%s"',
    (text) => {
      expect(parseHundredths(text)).toBeNull();
    },
  );

  it('reads back every amount as the app shows it', () => {
    const format = new Intl.NumberFormat('en-MY', { minimumFractionDigits: 2 });
    fc.assert(
      fc.property(fc.nat(100_000_000), (sen) => {
        expect(parseHundredths(`${format.format(sen / 100)} MYR`)).toBe(sen);
      }),
      { seed: 1 },
    );
  });
});

describe('computeMileageAmount', () => {
  it.each(mileageCases)(
    'agrees with the server on $distanceKm km at $rateMinorUnits sen',
    ({ distanceKm, rateMinorUnits, amountMinorUnits }) => {
      expect(computeMileageAmount(parseHundredths(distanceKm) ?? NaN, rateMinorUnits)).toBe(
        amountMinorUnits,
      );
    },
  );
});

describe('findErrorCodes', () => {
  const findSubmissionCodes = (values: Partial<ClaimFormValues>, receiptCount = 1) =>
    findErrorCodes(
      { ...createEmptyValues('2027-03-15'), ...values },
      { intent: 'submit', receiptCount },
    );

  it.each([
    ['0', 'not_positive'],
    ['0.01', undefined],
    ['10,000.00', undefined],
    ['10,000.01', 'amount_too_large'],
  ])('gives an amount of %s the code %s', (amount, expected) => {
    expect(findSubmissionCodes({ amount }).amount).toBe(expected);
  });

  it.each([
    ['0', 'not_positive'],
    ['2,000', undefined],
    ['2,000.01', 'distance_too_large'],
  ])('gives a distance of %s the code %s', (distanceKm, expected) => {
    expect(findSubmissionCodes({ kind: 'mileage', distanceKm }).distanceKm).toBe(expected);
  });

  it.each([
    ['expense', 'receipt_required'],
    ['mileage', undefined],
  ] as const)('gives a %s claim without receipts the code %s', (kind, expected) => {
    expect(findSubmissionCodes({ kind }, 0).receiptUrls).toBe(expected);
  });

  it('lets a draft be incomplete but not unreadable', () => {
    const values = { ...createEmptyValues('2027-03-15'), amount: '12,34,5' };

    expect(findErrorCodes(values, { intent: 'draft', receiptCount: 0 })).toEqual({
      amount: 'invalid_amount',
    });
  });
});
