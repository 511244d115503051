import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { listTeamDepartmentsOptions } from '@/services/generated/@tanstack/react-query.gen';
import { createStyles, sizes, spacing } from '@/theme';

/** An undefined `value` stands for all departments. */
type DepartmentProps = { value: string | undefined; onChange: (dept: string | undefined) => void };

function DepartmentChoices({ value, onChange }: DepartmentProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useQuery(listTeamDepartmentsOptions());

  const renderChoice = (dept: string | undefined) => (
    <Touchable
      key={dept ?? ''}
      role="radio"
      aria-checked={dept === value}
      onPress={() => onChange(dept)}
      style={styles.choice}
    >
      <AppText variant={dept === value ? 'bodyStrong' : 'body'} style={styles.name}>
        {dept ?? t('attendance.team.allDepartments')}
      </AppText>
      {dept === value && <Icon name="checkmark" size={20} color="accent" />}
    </Touchable>
  );

  return (
    <View role="radiogroup" aria-label={t('attendance.team.department')}>
      {renderChoice(undefined)}
      <QueryView query={query} isCompact>
        {(departments) => departments.map(renderChoice)}
      </QueryView>
    </View>
  );
}

export function DepartmentPicker({ value, onChange }: DepartmentProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function chooseDepartment(dept: string | undefined) {
    setIsOpen(false);
    onChange(dept);
  }

  return (
    <>
      <RowCard>
        <ListRow
          leading={<Icon name="business-outline" size={20} color="accent" />}
          title={value ?? t('attendance.team.allDepartments')}
          trailing={<Icon name="chevron-down" size={18} color="muted" />}
          onPress={() => setIsOpen(true)}
        />
      </RowCard>
      <Sheet
        title={t('attendance.team.department')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <DepartmentChoices value={value} onChange={chooseDepartment} />
      </Sheet>
    </>
  );
}

const useStyles = createStyles(() => ({
  choice: {
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  name: { flex: 1 },
}));
