import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import type { LocalFile } from '@/device/files';
import { useErrorMessages } from '@/hooks/useErrorMessages';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import type { Payslip } from '@/services/generated/types.gen';
import { getLocalFile } from '@/services/mediaFiles';

import { createPayslipHtml } from './payslipHtml';

export function usePayslipPdf() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const services = useServices();
  const { getErrorMessage } = useErrorMessages('payslips');
  const { files, printer } = services.device;

  function createPdf(payslip: Payslip): Promise<LocalFile> {
    const stem = [t('payslips.payslip'), payslip.period, payslip.title].filter(Boolean).join(' ');
    const name = `${stem}.pdf`;
    return payslip.pdfUrl
      ? getLocalFile(services, { url: payslip.pdfUrl, name, contentType: 'application/pdf' })
      : printer.printToPdf({ html: createPayslipHtml(payslip, t, formatters), name });
  }

  function showFailure(error: unknown) {
    showToast({ tone: 'danger', title: t('payslips.pdfFailed'), message: getErrorMessage(error) });
  }

  const share = useMutation({
    mutationFn: async (payslip: Payslip) => files.shareFile(await createPdf(payslip)),
    onError: showFailure,
  });
  const download = useMutation({
    mutationFn: async (payslip: Payslip) => files.saveFile(await createPdf(payslip)),
    onSuccess({ isConfirmed }) {
      if (isConfirmed) showToast({ title: t('payslips.pdfSaved') });
    },
    onError: showFailure,
  });

  return {
    sharePdf: share.mutate,
    downloadPdf: download.mutate,
    isBusy: share.isPending || download.isPending,
  };
}
