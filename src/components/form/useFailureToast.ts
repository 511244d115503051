import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { type FeatureName, useErrorMessages } from '@/hooks/useErrorMessages';

import { showToast } from '../Toast';

/** Returns an `onError` for `useMutation` that reports a save which fails after its form has closed. */
export function useFailureToast(formTitle: string, feature: FeatureName): (error: unknown) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getErrorMessage } = useErrorMessages(feature);
  return (error) => {
    if (navigation.isFocused()) return;
    showToast({
      tone: 'danger',
      title: t('common.formFailed', { title: formTitle }),
      message: getErrorMessage(error),
    });
  };
}
