import { BiometricsOffer } from '@/features/auth/BiometricsOffer';
import { useAccountSync } from '@/features/auth/useAccountSync';

/** Background work and prompts that live as long as the session, whichever screen is open. */
export function SignedInEffects() {
  useAccountSync();
  return <BiometricsOffer />;
}
