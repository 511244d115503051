import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { PillGroup } from '@/components/Pills';
import { useFormatters } from '@/hooks/useFormatters';
import { LOCALE_NAMES, LOCALES } from '@/i18n/locales';
import { choosePreferences } from '@/store/preferences';

const LOCALE_CHOICES = LOCALES.map((locale) => ({ value: locale, label: LOCALE_NAMES[locale] }));

export function LanguagePicker() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <PillGroup
      wrap
      label={t('auth.language')}
      choices={LOCALE_CHOICES}
      value={useFormatters().locale}
      onChange={(locale) => dispatch(choosePreferences({ locale }))}
    />
  );
}
