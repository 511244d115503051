import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/QueryView';
import { Screen, ScrollContent } from '@/components/Screen';
import { SkeletonBlock } from '@/components/Skeleton';

import { useDailyLog } from '../log/useDailyLog';
import { CorrectionForm, type CorrectionPrefill } from './CorrectionForm';

export function NewCorrectionScreen({ route: { params } }: StaticScreenProps<CorrectionPrefill>) {
  const { t } = useTranslation();
  const log = useDailyLog(params.date);
  const title = t(
    params.isMissingClockOut ? 'attendance.form.missingClockOutTitle' : 'attendance.form.title',
  );

  if (log.data) return <CorrectionForm title={title} prefill={params} log={log.data} />;
  return (
    <Screen title={title}>
      <ScrollContent>
        <QueryFallback
          query={log}
          skeleton={
            <>
              <SkeletonBlock height={74} />
              <SkeletonBlock height={74} />
              <SkeletonBlock height={116} />
            </>
          }
        />
      </ScrollContent>
    </Screen>
  );
}
