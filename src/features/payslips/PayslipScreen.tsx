import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { DetailRow } from '@/components/ListRow';
import { getVisibleData, QueryView } from '@/components/QueryView';
import { Screen, ScreenFooter, ScrollContent } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { SkeletonBlock, SkeletonDetailRows } from '@/components/Skeleton';
import { useFormatters } from '@/hooks/useFormatters';
import {
  getPayslipOptions,
  listPayYearsOptions,
} from '@/services/generated/@tanstack/react-query.gen';
import type { PayLine, Payslip } from '@/services/generated/types.gen';

import { NET_PAY_CARD_HEIGHT, NetPayCard } from './NetPayCard';
import { usePayAmounts } from './usePayAmounts';
import { usePayslipPdf } from './usePayslipPdf';

type LineSectionProps = { label: string; lines: PayLine[]; sign: 1 | -1 };

function LineSection({ label, lines, sign }: LineSectionProps) {
  const { formatPay } = usePayAmounts();
  if (lines.length === 0) return null;
  return (
    <>
      <SectionLabel label={label} />
      <RowCard>
        {lines.map((line, index) => (
          <DetailRow
            key={index}
            label={line.label}
            value={formatPay(sign * line.amount.minorUnits)}
          />
        ))}
      </RowCard>
    </>
  );
}

function PayslipDetails({ payslip }: { payslip: Payslip }) {
  const { t } = useTranslation();
  const { formatDate, getCompanyDate } = useFormatters();
  const publicationDate = formatDate(getCompanyDate(payslip.publishedAt), 'dayMonthYear');
  return (
    <>
      <NetPayCard
        label={[t('payslips.netPay'), payslip.title].filter(Boolean).join(' · ')}
        totals={payslip}
      />
      <LineSection label={t('payslips.earnings')} lines={payslip.earnings} sign={1} />
      <LineSection label={t('payslips.deductions')} lines={payslip.deductions} sign={-1} />
      <AppText variant="small" color="muted" align="center">
        {t('payslips.privacyNote', { date: publicationDate })}
      </AppText>
    </>
  );
}

export function PayslipScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const query = useQuery(getPayslipOptions({ path: { id: route.params.id } }));
  // `usePayslipSync` detects a withdrawal from the year totals.
  useQuery(listPayYearsOptions());
  const payslip = getVisibleData(query);
  const { sharePdf, downloadPdf, isBusy } = usePayslipPdf();

  return (
    <Screen
      title={payslip ? formatDate(payslip.period, 'monthYear') : t('payslips.payslip')}
      actions={
        payslip && (
          <IconButton
            icon="share-outline"
            label={t('payslips.sharePdf')}
            isDisabled={isBusy}
            onPress={() => sharePdf(payslip)}
          />
        )
      }
      footer={
        payslip && (
          <ScreenFooter>
            <Button
              icon="download-outline"
              label={t('payslips.downloadPdf')}
              isBusy={isBusy}
              onPress={() => downloadPdf(payslip)}
              style={{ flex: 1 }}
            />
          </ScreenFooter>
        )
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryView
          query={query}
          skeleton={
            <>
              <SkeletonBlock height={NET_PAY_CARD_HEIGHT} />
              <SkeletonDetailRows rowCount={2} />
              <SkeletonDetailRows rowCount={4} />
            </>
          }
        >
          {(data) => <PayslipDetails payslip={data} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
