import { useTranslation } from 'react-i18next';

/** Returns the accessible name of a control that shows a count badge. */
export function useLabelWithCount(label: string, count: number): string {
  const { t } = useTranslation();
  return count > 0 ? t('common.labelWithCount', { label, count }) : label;
}
