import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillGroup } from '@/components/Pills';
import { useFormatters } from '@/hooks/useFormatters';
import { listLeaveBalancesOptions } from '@/services/generated/@tanstack/react-query.gen';
import type { LeaveType } from '@/services/generated/types.gen';

type LeaveTypePickerProps = {
  leaveTypes: LeaveType[];
  /** The year whose remaining days each choice shows. */
  year: number;
  value: string;
  onChange: (leaveTypeId: string) => void;
};

export function LeaveTypePicker({ leaveTypes, year, value, onChange }: LeaveTypePickerProps) {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { data: balances } = useQuery(listLeaveBalancesOptions({ query: { year } }));
  // The type that the form opened with comes first, where the row has not scrolled it out of view.
  const [firstId] = useState(value);
  const orderedTypes = [
    ...leaveTypes.filter(({ id }) => id === firstId),
    ...leaveTypes.filter(({ id }) => id !== firstId),
  ];

  function getLabel({ id, names }: LeaveType): string {
    const balance = balances?.find(({ leaveTypeId }) => leaveTypeId === id);
    return balance ? `${names[locale]} · ${balance.remaining}` : names[locale];
  }

  return (
    <PillGroup
      label={t('leave.apply.type')}
      choices={orderedTypes.map((leaveType) => ({
        value: leaveType.id,
        label: getLabel(leaveType),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
