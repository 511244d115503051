import { useTranslation } from 'react-i18next';

import { ConfirmSheet, type ConfirmSheetProps } from '@/components/ConfirmSheet';
import { useDevice } from '@/hooks/useServices';

import type { ClockFlow, ClockPrompt } from './useClockFlow';

type PromptContent = Pick<ConfirmSheetProps, 'icon' | 'tone' | 'confirm' | 'alternative'>;

export function ClockPromptSheet({ flow }: { flow: ClockFlow }) {
  const { t } = useTranslation();
  const { location } = useDevice();
  if (!flow.step) return null;
  const { name, type } = flow.step;
  if (name === 'checking' || name === 'locating') return null;

  const createSettingsButton = (openSettings: () => Promise<void>) => ({
    label: t('clock.openSettings'),
    onPress() {
      flow.cancel();
      void openSettings();
    },
  });
  const permissionSettingsButton = createSettingsButton(() => location.openPermissionSettings());
  const createProceedButton = (label: string) => ({
    label,
    onPress: () => flow.requestAccess(type),
  });

  const contents: Record<ClockPrompt, PromptContent> = {
    confirmEarlyIn: {
      icon: 'timer-outline',
      tone: 'warning',
      confirm: createProceedButton(t('clock.confirmClockIn')),
    },
    confirmEarlyOut: {
      icon: 'timer-outline',
      tone: 'warning',
      confirm: createProceedButton(t('clock.confirmClockOut')),
    },
    introduction: { icon: 'location-outline', confirm: createProceedButton(t('clock.continue')) },
    denied: { icon: 'location-outline', tone: 'warning', confirm: permissionSettingsButton },
    servicesOff: {
      icon: 'navigate-outline',
      tone: 'warning',
      confirm: createSettingsButton(() => location.openServiceSettings()),
    },
    approximate: {
      icon: 'locate-outline',
      tone: 'warning',
      confirm: permissionSettingsButton,
      alternative: { label: t('clock.continueAnyway'), onPress: () => flow.recordEvent(type) },
    },
    noFix: {
      icon: 'compass-outline',
      tone: 'warning',
      confirm: createProceedButton(t('common.retry')),
    },
    saveFailed: {
      icon: 'alert-circle-outline',
      tone: 'danger',
      confirm: createProceedButton(t('common.retry')),
    },
  };

  return (
    <ConfirmSheet
      isOpen
      onClose={flow.cancel}
      title={t(`clock.prompts.${name}.title`, { action: t(`clock.verbs.${type}`) })}
      message={t(`clock.prompts.${name}.message`)}
      cancelLabel={t('common.notNow')}
      {...contents[name]}
    />
  );
}
