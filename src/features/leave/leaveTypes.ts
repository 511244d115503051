import type { LeaveType } from '@/services/generated/types.gen';
import type { Tone } from '@/theme';

const TYPE_TONES: Tone[] = ['pink', 'accent', 'success', 'warning'];

/** A type keeps one colour on every screen. HR's positions start at 1. */
export function getTypeTone({ position }: LeaveType): Tone {
  return TYPE_TONES[position % TYPE_TONES.length] ?? 'accent';
}
