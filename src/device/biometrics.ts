/** `unavailable` covers a lockout and removed enrolments: another attempt cannot succeed. */
export type BiometricResult = 'success' | 'failed' | 'cancelled' | 'unavailable';

export interface BiometricService {
  isAvailable(): Promise<boolean>;
  authenticate(prompt: { message: string; cancelLabel: string }): Promise<BiometricResult>;
}
