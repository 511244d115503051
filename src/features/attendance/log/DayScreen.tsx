import type { StaticScreenProps } from '@react-navigation/native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { getVisibleData } from '@/components/QueryView';
import { Screen, ScrollContent } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { useEmployee } from '@/hooks/useEmployee';
import { useFormatters } from '@/hooks/useFormatters';

import { DayLog } from './DayLog';
import { useDailyLog } from './useDailyLog';

export function DayScreen({ route }: StaticScreenProps<{ date: string; employeeId?: string }>) {
  const { date, employeeId } = route.params;
  const { formatDate } = useFormatters();
  const viewer = useEmployee();
  const isOwn = (employeeId ?? viewer.id) === viewer.id;
  const log = useDailyLog(date, isOwn ? undefined : employeeId);
  const member = isOwn ? undefined : getVisibleData(log)?.employee;

  return (
    <Screen title={formatDate(date, 'weekdayDayMonth')}>
      <ScrollContent onRefresh={log.refetch}>
        {member && (
          <Row gap="sm">
            <Avatar person={member} size={32} />
            <Column fill>
              <AppText variant="bodyStrong">{member.name}</AppText>
            </Column>
          </Row>
        )}
        <DayLog query={log} date={date} isOwn={isOwn} />
      </ScrollContent>
    </Screen>
  );
}
