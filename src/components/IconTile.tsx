import { View } from 'react-native';

import { type Tone, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';

type IconTileProps = { icon: IconName; tone?: Tone; size?: number; isRound?: boolean };

export function IconTile({ icon, tone = 'accent', size = 42, isRound = false }: IconTileProps) {
  const { tones } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: size / (isRound ? 2 : 3),
        backgroundColor: tones[tone].background,
      }}
    >
      <Icon name={icon} tone={tone} size={Math.round(size / 2)} />
    </View>
  );
}
