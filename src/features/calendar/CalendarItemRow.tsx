import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { DateTile } from '@/components/DateTile';
import { IconTile } from '@/components/IconTile';
import { DetailRow, ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Column } from '@/components/Stack';
import { useFormatters } from '@/hooks/useFormatters';

import { type CalendarItem, KIND_STYLES } from './calendarItems';
import { useItemTexts } from './useItemTexts';

function ItemSheet({ item, onClose }: { item: CalendarItem; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { title, detail } = useItemTexts(item);
  const event = item.kind === 'event' ? item.event : undefined;
  const isBirthday = item.kind === 'birthday';

  return (
    <Sheet isOpen onClose={onClose} label={title}>
      <Column align="center" gap="sm">
        {isBirthday ? (
          <Avatar person={item.birthday.employee} size={64} />
        ) : (
          <IconTile {...KIND_STYLES[item.kind]} size={64} />
        )}
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <Chip label={t(`calendar.kinds.${item.kind}`)} tone={KIND_STYLES[item.kind].tone} />
      </Column>
      <RowCard>
        <DetailRow
          label={t('calendar.date')}
          value={formatDate(item.date, isBirthday ? 'dayMonthLong' : 'full')}
        />
        {detail ? (
          <DetailRow
            label={t(isBirthday ? 'calendar.department' : 'calendar.time')}
            value={detail}
          />
        ) : null}
        {event?.location ? (
          <DetailRow label={t('calendar.location')} value={event.location} />
        ) : null}
      </RowCard>
      {event?.description ? <AppText selectable>{event.description}</AppText> : null}
      <Button variant="secondary" label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

/** Leave opens its request; the other kinds open a sheet. */
export function CalendarItemRow({ item, showsDate }: { item: CalendarItem; showsDate?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, detail } = useItemTexts(item);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { tone, icon } = KIND_STYLES[item.kind];
  const leave = item.kind === 'leave' ? item.leave : undefined;

  return (
    <>
      <ListRow
        title={title}
        subtitle={[t(`calendar.legend.${item.kind}`), detail].filter(Boolean).join(' · ')}
        leading={
          showsDate ? (
            <DateTile date={item.date} tone={tone} />
          ) : (
            <IconTile icon={icon} tone={tone} />
          )
        }
        status={
          leave && (
            <Chip
              label={t(`leave.status.${leave.status}`)}
              tone={leave.status === 'approved' ? 'success' : 'warning'}
            />
          )
        }
        onPress={() =>
          leave
            ? navigation.navigate('LeaveRequest', { id: leave.requestId })
            : setIsSheetOpen(true)
        }
      />
      {isSheetOpen && <ItemSheet item={item} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
