import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { TextButton } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Pill } from '@/components/Pills';
import { Row } from '@/components/Stack';
import { type QueuedClockEvent, removeClockEvent } from '@/store/clockQueue';
import { spacing } from '@/theme';

type RefusedEventActionsProps = {
  event: QueuedClockEvent;
  /** The times that the correction form opens with. */
  period: { startAt?: string; endAt?: string };
};

export function RefusedEventActions({ event, period }: RefusedEventActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Row wrap style={{ columnGap: spacing.lg, paddingTop: spacing.xs }}>
      <Pill
        icon="create-outline"
        label={t('attendance.log.correct')}
        onPress={() =>
          navigation.navigate('NewCorrection', {
            ...period,
            date: event.date,
            refusedEventId: event.id,
          })
        }
      />
      <TextButton label={t('attendance.log.dismiss')} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="trash-outline"
        tone="danger"
        title={t('attendance.log.dismissTitle')}
        message={t('attendance.log.dismissMessage')}
        confirm={{
          variant: 'danger',
          label: t('attendance.log.dismissConfirm'),
          onPress: () => dispatch(removeClockEvent(event.id)),
        }}
      />
    </Row>
  );
}
