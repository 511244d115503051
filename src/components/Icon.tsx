import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import { type ForegroundProps, useForegroundColor } from './AppText';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type IconProps = ForegroundProps & { name: IconName; size?: number };

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ name, size = 20, color, tone }: IconProps) {
  return (
    <Ionicons aria-hidden name={name} size={size} color={useForegroundColor({ color, tone })} />
  );
}
