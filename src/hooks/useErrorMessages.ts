import { useTranslation } from 'react-i18next';

import type { en } from '@/i18n/en';
import { getApiError, getErrorCode } from '@/services/apiErrors';

export type FeatureName = keyof typeof en;

/** Translates error codes from `<feature>.errors`, then from `common.errors`. */
export function useErrorMessages(feature: FeatureName = 'common') {
  const { t } = useTranslation();

  function translateCode(code: string): string {
    return t([`${feature}.errors.${code}`, `common.errors.${code}`], {
      defaultValue: t('common.errors.unknown'),
    });
  }

  function getFieldMessages(error: unknown): Record<string, string> {
    const codesByField = Object.entries(getApiError(error)?.fields ?? {});
    return Object.fromEntries(
      codesByField.map(([field, codes]) => [field, translateCode(codes[0] ?? 'invalid')]),
    );
  }

  function getErrorMessage(error: unknown): string {
    return Object.values(getFieldMessages(error))[0] ?? translateCode(getErrorCode(error));
  }

  return { translateCode, getFieldMessages, getErrorMessage };
}
