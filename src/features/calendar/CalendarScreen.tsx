import { useNavigation } from '@react-navigation/native';
import { usePrefetchQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card, RowCard } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { PeriodSwitcher } from '@/components/PeriodSwitcher';
import { QueryFallback } from '@/components/QueryView';
import { Screen, ScrollContent } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { SkeletonRows } from '@/components/Skeleton';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useNow';
import { useWeekRowMargin } from '@/hooks/useWeekRowMargin';
import { getCalendarOptions } from '@/services/generated/@tanstack/react-query.gen';
import { spacing } from '@/theme';
import { addMonths, getMonth } from '@/utils/dates';

import { CalendarItemRow } from './CalendarItemRow';
import { type CalendarItem, listCalendarItems, listLaterItems } from './calendarItems';
import { HorizontalSwipe } from './HorizontalSwipe';
import { Legend, MonthGrid } from './MonthGrid';

const CARD_BORDER_WIDTH = 1;

const getMonthOptions = (month: string) => getCalendarOptions({ query: { month } });

function Agenda({ items, date }: { items: CalendarItem[]; date: string }) {
  const { t } = useTranslation();
  const dayItems = items.filter((item) => item.date === date);
  const laterItems = listLaterItems(items, date);
  return (
    <>
      {dayItems.length > 0 ? (
        <RowCard>
          {dayItems.map((item) => (
            <CalendarItemRow key={item.recordId} item={item} />
          ))}
        </RowCard>
      ) : (
        <Card>
          <AppText color="muted" align="center">
            {t('calendar.emptyDay')}
          </AppText>
        </Card>
      )}
      {laterItems.length > 0 && (
        <>
          <SectionLabel label={t('calendar.laterThisMonth')} />
          <RowCard>
            {laterItems.map((item) => (
              <CalendarItemRow key={item.recordId} item={item} showsDate />
            ))}
          </RowCard>
        </>
      )}
    </>
  );
}

export function CalendarScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const marginHorizontal = useWeekRowMargin(CARD_BORDER_WIDTH);
  const [selectedDate, setSelectedDate] = useState(today);
  const month = getMonth(selectedDate);
  const query = useQuery(getMonthOptions(month));
  usePrefetchQuery(getMonthOptions(addMonths(month, 1)));
  const items = query.data && listCalendarItems(month, query.data);

  function stepMonth(step: number) {
    const newMonth = addMonths(month, step);
    setSelectedDate(newMonth === getMonth(today) ? today : `${newMonth}-01`);
  }

  return (
    <Screen
      title={t('calendar.title')}
      actions={
        <>
          {month !== getMonth(today) && (
            <IconButton
              icon="today-outline"
              label={t('common.today')}
              onPress={() => setSelectedDate(today)}
            />
          )}
          <IconButton
            icon="add"
            variant="primary"
            label={t('leave.apply.title')}
            requiresNetwork
            onPress={() => navigation.navigate('LeaveApplication', { date: selectedDate })}
          />
        </>
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <Card style={[styles.monthCard, { marginHorizontal }]}>
          <PeriodSwitcher label={formatDate(month, 'monthYear')} onStep={stepMonth} />
          <HorizontalSwipe onStep={stepMonth}>
            <MonthGrid
              selectedDate={selectedDate}
              today={today}
              items={items ?? []}
              onSelect={setSelectedDate}
            />
          </HorizontalSwipe>
          <Legend />
        </Card>
        <SectionLabel label={formatDate(selectedDate, 'full')} />
        {items ? (
          <Agenda items={items} date={selectedDate} />
        ) : (
          <QueryFallback isCompact query={query} skeleton={<SkeletonRows rowCount={3} />} />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  monthCard: { padding: 0, paddingTop: spacing.xs, paddingBottom: spacing.md, overflow: 'hidden' },
});
