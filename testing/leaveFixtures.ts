import type {
  LeaveBalance,
  LeavePreview,
  LeaveRequestDetail,
  LeaveType,
} from '@/services/generated/types.gen';

const OWNER = { id: 'employee-1', name: 'Nur Aisyah Rahman', dept: 'Sales', photoUrl: null };

export const MANAGER = { id: 'manager-1', name: 'Daniel Tan', dept: 'Sales', photoUrl: null };

export function createLeaveType(name = 'Annual', overrides: Partial<LeaveType> = {}): LeaveType {
  return {
    id: name.toLowerCase(),
    name,
    names: { en: name, ms: name, zh: name },
    position: 1,
    annualDays: 14,
    allowHalfDay: true,
    needsAttachment: false,
    countsCalendarDays: false,
    ...overrides,
  };
}

export function createLeaveBalance(overrides: Partial<LeaveBalance> = {}): LeaveBalance {
  const leaveType = overrides.leaveType ?? createLeaveType();
  return {
    employeeId: OWNER.id,
    leaveTypeId: leaveType.id,
    leaveType,
    year: 2027,
    entitled: 14,
    carriedIn: 0,
    carriedOut: 0,
    taken: 0,
    pending: 0,
    remaining: 14,
    ...overrides,
  };
}

export function createLeavePreview(overrides: Partial<LeavePreview> = {}): LeavePreview {
  return {
    days: 1,
    charges: [{ days: 1, balance: createLeaveBalance() }],
    skippedHolidays: [],
    overlappingRequest: null,
    approvers: [MANAGER],
    refusal: null,
    ...overrides,
  };
}

export function createLeaveRequest(
  overrides: Partial<LeaveRequestDetail> = {},
): LeaveRequestDetail {
  return {
    id: 'request-1',
    employeeId: OWNER.id,
    employee: OWNER,
    leaveTypeId: 'annual',
    leaveType: createLeaveType(),
    start: '2027-03-22',
    end: '2027-03-22',
    halfDay: 'none',
    days: 1,
    reason: '',
    status: 'pending',
    attachmentUrl: null,
    attachment: null,
    createdAt: '2027-03-15T09:00:00+08:00',
    filedBy: null,
    approverId: null,
    decidedBy: null,
    decidedAt: null,
    decisionNote: '',
    cancelledBy: null,
    cancelledAt: null,
    cancellationNote: '',
    charges: [{ days: 1, balance: createLeaveBalance({ pending: 1, remaining: 13 }) }],
    approvers: [MANAGER],
    canDecide: false,
    teamAbsences: [],
    ...overrides,
  };
}
