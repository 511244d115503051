import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card, RowCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { DetailRow } from '@/components/ListRow';
import { MediaGrid } from '@/components/media/MediaGrid';
import { Notice } from '@/components/Notice';
import { RequesterRow } from '@/components/review/RequesterRow';
import { SectionLabel } from '@/components/SectionLabel';
import { Column, Row } from '@/components/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { Claim } from '@/services/generated/types.gen';
import { spacing } from '@/theme';

import { AmountText } from '../AmountText';
import { DuplicateNotices } from '../DuplicateNotices';
import { getAppearance, useClaimLabels } from '../presentation';
import { StatusChip } from '../StatusChip';
import { ClaimTimeline } from './ClaimTimeline';

type ClaimContentProps = { claim: Claim; isOwner: boolean };

function SummaryCard({ claim, isOwner }: ClaimContentProps) {
  const { formatDate } = useFormatters();
  const { getTitle, getCategory } = useClaimLabels();
  const separator = useIsNarrowWindow() ? '\n' : ' · ';
  return (
    <Card style={{ gap: spacing.md }}>
      {!isOwner && claim.submittedAt ? (
        <RequesterRow person={claim.employee} submittedAt={claim.submittedAt} />
      ) : (
        <Row accessible gap="md">
          <IconTile {...getAppearance(claim)} />
          <Column fill>
            <AppText variant="bodyStrong">{getTitle(claim)}</AppText>
            <AppText variant="small" color="muted">
              {[getCategory(claim), formatDate(claim.date, 'dayMonthYear')].join(separator)}
            </AppText>
          </Column>
        </Row>
      )}
      <Row wrap gap="sm" justify="space-between">
        <AmountText money={claim.amount} isLarge />
        <StatusChip status={claim.status} />
      </Row>
    </Card>
  );
}

/** What the summary card does not already say. */
function FactsCard({ claim, isOwner }: ClaimContentProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { getCategory, formatKilometres } = useClaimLabels();
  const { distanceKm, ratePerKm } = claim;
  const isExpense = claim.kind === 'expense';
  const facts = [
    ['category', !isOwner && isExpense && getCategory(claim)],
    ['route', !isOwner && !isExpense && claim.title],
    ['date', !isOwner && formatDate(claim.date, 'dayMonthYear')],
    ['description', !isOwner && isExpense && claim.description],
    [
      'distance',
      distanceKm && ratePerKm && `${formatKilometres(distanceKm)} × ${formatMoney(ratePerKm)}`,
    ],
    ['purpose', !isExpense && claim.description],
  ] as const;
  const rows = facts.flatMap(([name, value]) =>
    value ? <DetailRow key={name} label={t(`claims.fields.${name}`)} value={value} /> : [],
  );
  return rows.length > 0 ? <RowCard>{rows}</RowCard> : null;
}

export function ClaimContent({ claim, isOwner }: ClaimContentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rejection = claim.history.find((change) => change.status === 'rejected');
  return (
    <>
      <SummaryCard claim={claim} isOwner={isOwner} />
      {isOwner && rejection && (
        <Notice
          tone="danger"
          title={t('claims.detail.rejectedBy', { name: rejection.byName })}
          message={rejection.note}
        />
      )}
      <DuplicateNotices
        warnings={claim.duplicateWarnings}
        onOpenClaim={(id) => navigation.dispatch(StackActions.push('Claim', { id }))}
      />
      <FactsCard claim={claim} isOwner={isOwner} />
      {claim.receipts.length > 0 && (
        <>
          <SectionLabel label={t('claims.fields.receipts')} />
          <MediaGrid files={claim.receipts} isLarge={!isOwner} />
        </>
      )}
      <SectionLabel label={t('approvals.timeline')} />
      <ClaimTimeline claim={claim} />
    </>
  );
}
