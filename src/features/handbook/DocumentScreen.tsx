import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ArticleSkeleton } from '@/components/markdown/ArticleSkeleton';
import { Markdown } from '@/components/markdown/Markdown';
import { PdfView } from '@/components/media/PdfView';
import { ShareButton } from '@/components/media/ShareButton';
import { getVisibleData, QueryView } from '@/components/QueryView';
import { Screen, ScrollContent } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import type { Document } from '@/services/generated/types.gen';

import { OfflineStatus } from './OfflineStatus';
import { useDocument } from './useDocument';

type DocumentProps = { document: Document; savedVersion: number | undefined };

function DocumentFacts({ document: { version, updatedAt }, savedVersion }: DocumentProps) {
  const { t } = useTranslation();
  const { formatDate, getCompanyDate } = useFormatters();
  const date = formatDate(getCompanyDate(updatedAt), 'dayMonthYear');
  return (
    // The height is the chip's, so that the text below does not move when it appears.
    <Row wrap gap="sm" justify="space-between" style={{ minHeight: 24 }}>
      <AppText variant="small" color="muted">
        {`${t('handbook.version', { version })} · ${date}`}
      </AppText>
      <OfflineStatus version={version} savedVersion={savedVersion} />
    </Row>
  );
}

function PdfDocument({ url, ...props }: DocumentProps & { url: string }) {
  const { title } = props.document;
  return (
    <Screen
      title={title}
      actions={<ShareButton file={{ url, name: `${title}.pdf`, contentType: 'application/pdf' }} />}
      toolbar={<DocumentFacts {...props} />}
    >
      <PdfView file={{ url }} label={title} isKeptOffline />
    </Screen>
  );
}

export function DocumentScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation();
  const { query, isReadingCopy, savedVersion } = useDocument(route.params.id);
  const document = getVisibleData(query);

  if (document?.fileUrl) {
    return <PdfDocument url={document.fileUrl} document={document} savedVersion={savedVersion} />;
  }
  return (
    <Screen
      title={
        <AppText variant="bodyStrong" color="muted" numberOfLines={1}>
          {document?.category ?? t('handbook.title')}
        </AppText>
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        {isReadingCopy ? null : (
          <QueryView query={query} skeleton={<ArticleSkeleton />}>
            {(data) => (
              <>
                <AppText role="heading" variant="title">
                  {data.title}
                </AppText>
                <DocumentFacts document={data} savedVersion={savedVersion} />
                <Markdown text={data.bodyMd} areImagesKeptOffline />
              </>
            )}
          </QueryView>
        )}
      </ScrollContent>
    </Screen>
  );
}
