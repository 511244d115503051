import type { Claim, Company } from '@/services/generated/types.gen';

export const COMPANY: Company = {
  name: 'Seri Maju',
  utcOffsetMinutes: 480,
  mileageRate: { minorUnits: 60, currency: 'MYR' },
  claimCategories: [
    { id: 'meals', icon: 'meals', names: { en: 'Meals', ms: 'Makan', zh: '餐费' } },
  ],
};
export const TRIP = {
  fromPlace: 'HQ',
  toPlace: 'Seremban',
  distanceKm: 125,
  description: 'Stock count',
};

export function createClaim(overrides: Partial<Claim> = {}): Claim {
  return {
    ...TRIP,
    id: 'claim-1',
    employeeId: 'employee-1',
    employee: { id: 'employee-1', name: 'Nur Aisyah Rahman', dept: 'Sales', photoUrl: null },
    kind: 'mileage',
    status: 'submitted',
    title: 'HQ → Seremban',
    category: null,
    categoryNames: null,
    categoryIcon: null,
    date: '2025-03-15',
    amount: { minorUnits: 7500, currency: 'MYR' },
    ratePerKm: COMPANY.mileageRate,
    submittedAt: '2025-03-15T18:12:00+08:00',
    batchId: null,
    receiptUrls: [],
    receipts: [],
    history: [],
    approvers: [],
    duplicateWarnings: [],
    availableAction: null,
    ...overrides,
  };
}
