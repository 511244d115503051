import { useTranslation } from 'react-i18next';

import { useEmployee } from '@/hooks/useEmployee';

import { SectionLabel } from '../SectionLabel';

export type ReviewScope = 'routed' | 'all';

type ScopeSwitchProps = { value: ReviewScope; onChange: (scope: ReviewScope) => void };

/** Lets an admin widen a list to the whole company. It draws nothing for other roles. */
export function ScopeSwitch({ value, onChange }: ScopeSwitchProps) {
  const { t } = useTranslation();
  const { role } = useEmployee();
  const otherScope = value === 'routed' ? 'all' : 'routed';
  if (role !== 'admin') return null;
  return (
    <SectionLabel
      label={t(`approvals.scopes.${value}`)}
      action={{
        label: t(`approvals.showScope.${otherScope}`),
        onPress: () => onChange(otherScope),
      }}
    />
  );
}
