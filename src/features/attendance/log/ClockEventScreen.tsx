import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { getVisibleData, QueryView } from '@/components/QueryView';
import { Screen, ScreenFooter, ScrollContent } from '@/components/Screen';
import { SkeletonBlock, SkeletonRows } from '@/components/Skeleton';
import { showToast } from '@/components/Toast';
import { useErrorMessages } from '@/hooks/useErrorMessages';
import { useInvalidateTags } from '@/hooks/useInvalidateTags';
import { useDevice } from '@/hooks/useServices';
import {
  getClockEventOptions,
  reviewClockEventMutation,
} from '@/services/generated/@tanstack/react-query.gen';

import { ClockEventDetails } from './ClockEventDetails';

export function ClockEventScreen({ route }: StaticScreenProps<{ id: string }>) {
  const path = { id: route.params.id };
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const { getErrorMessage } = useErrorMessages('attendance');
  const query = useQuery(getClockEventOptions({ path }));
  const review = useMutation({
    ...reviewClockEventMutation(),
    onError: (error) => showToast({ tone: 'danger', title: getErrorMessage(error) }),
    onSettled: useInvalidateTags(['clock-events', 'attendance', 'home']),
  });

  function finishReview() {
    haptics.play('success');
    showToast({ title: t('attendance.event.markedReviewed') });
    navigation.goBack();
  }

  const footer = getVisibleData(query)?.canReview && (
    <ScreenFooter>
      <Button
        icon="checkmark"
        label={t('attendance.event.markReviewed')}
        requiresNetwork
        isBusy={review.isPending}
        onPress={() => review.mutate({ path }, { onSuccess: finishReview })}
        style={{ flex: 1 }}
      />
    </ScreenFooter>
  );

  return (
    <Screen title={t('attendance.event.title')} footer={footer}>
      <ScrollContent onRefresh={query.refetch}>
        <QueryView
          query={query}
          skeleton={
            <>
              <SkeletonBlock height={120} />
              <SkeletonRows rowCount={4} />
            </>
          }
        >
          {(event) => <ClockEventDetails event={event} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
