import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { RowCard } from '@/components/Card';
import { DetailRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Profile } from '@/services/generated/types.gen';
import { spacing } from '@/theme';

function PersonalRow({ label, value }: { label: string; value: string }) {
  const { t } = useTranslation();
  return (
    <DetailRow
      label={label}
      value={value || t('profile.notSet')}
      tone={value ? undefined : 'neutral'}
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
  const emergencyContact = [profile.emergencyContactName, profile.formattedEmergencyContactPhone];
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
        <PersonalRow label={t('profile.contact.preferredName')} value={profile.preferredName} />
        <PersonalRow label={t('profile.contact.phone')} value={profile.formattedPhone} />
        <PersonalRow
          label={t('profile.contact.emergency')}
          value={emergencyContact.filter(Boolean).join('\n')}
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
