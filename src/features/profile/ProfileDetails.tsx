import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { RowCard } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { DetailRow, ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Profile } from '@/services/generated/types.gen';
import { spacing, type Tone } from '@/theme';

type PersonalRowProps = { label: string; value: string; icon: IconName; tone: Tone };

function PersonalRow({ label, value, icon, tone }: PersonalRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={label}
      subtitle={value || t('profile.notSet')}
    />
  );
}

export function ProfileDetails({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { formatDate } = useFormatters();
  const { joinDate, birthday } = profile;
  const editAction = {
    label: t('profile.contact.edit'),
    onPress: () => navigation.navigate('EditProfile'),
  };
  // The number is first, so that a long name cannot push it out of the row.
  const emergencyContact = [profile.formattedEmergencyContactPhone, profile.emergencyContactName];
  const workFacts = [
    ['employeeNumber', profile.employeeNumber],
    ['dept', profile.dept],
    ['manager', profile.manager?.name],
    ['site', profile.siteName],
    ['joinDate', joinDate && formatDate(joinDate, 'dayMonthYear')],
    ['birthday', birthday && formatDate(birthday, 'dayMonthLong')],
  ] as const;

  return (
    <>
      <SectionLabel label={t('profile.contact.title')} action={isOnline ? editAction : undefined} />
      <RowCard>
        <PersonalRow
          label={t('profile.contact.preferredName')}
          value={profile.preferredName}
          icon="person-outline"
          tone="accent"
        />
        <PersonalRow
          label={t('profile.contact.phone')}
          value={profile.formattedPhone}
          icon="call-outline"
          tone="info"
        />
        <PersonalRow
          label={t('profile.contact.emergency')}
          value={emergencyContact.filter(Boolean).join('\n')}
          icon="heart-outline"
          tone="pink"
        />
      </RowCard>
      <SectionLabel label={t('profile.work.title')} />
      <RowCard>
        {workFacts.map(([name, value]) =>
          value ? <DetailRow key={name} label={t(`profile.work.${name}`)} value={value} /> : null,
        )}
      </RowCard>
      <AppText variant="small" color="muted" style={{ paddingHorizontal: spacing.xs }}>
        {t('profile.work.note')}
      </AppText>
    </>
  );
}
