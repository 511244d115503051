import { BiometricsOffer } from '@/features/auth/BiometricsOffer';
import { useAccountSync } from '@/features/auth/useAccountSync';
import { useChatSync } from '@/features/chat/useChatSync';
import { useNotifications } from '@/features/notifications/useNotifications';
import { usePayslipSync } from '@/features/payslips/usePayslipSync';

import { pathNavigator } from './notificationTargets';

/** Background work and prompts that live as long as the session, whichever screen is open. */
export function SignedInEffects() {
  useAccountSync();
  useChatSync();
  usePayslipSync();
  useNotifications(pathNavigator);
  return <BiometricsOffer />;
}
