import { StyleSheet, View } from 'react-native';

import type { Colleague } from '@/services/generated/types.gen';
import { type Tone, useTheme } from '@/theme';

import { AppText } from './AppText';
import { MediaImage } from './media/MediaImage';

const AVATAR_TONES: Tone[] = ['accent', 'success', 'warning', 'info', 'pink'];

/** A name has the same tone on every screen. */
export function getNameTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'accent';
}

/** Lower-case words such as "bin" and "a/p" are not part of a person's initials. */
function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap(([letter]) => letter ?? []);
  const capitals = letters.filter((letter) => letter === letter.toUpperCase());
  return (capitals.length > 0 ? capitals : letters).slice(0, 2).join('').toUpperCase();
}

type AvatarProps = { person: Pick<Colleague, 'name' | 'photoUrl'>; size?: number };

export function Avatar({ person, size = 42 }: AvatarProps) {
  const { tones, fonts } = useTheme();
  const tone = getNameTone(person.name);
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: size / 2,
        backgroundColor: tones[tone].background,
      }}
    >
      <AppText
        tone={tone}
        allowFontScaling={false}
        style={[fonts.bold, { fontSize: size * 0.36, lineHeight: size * 0.5 }]}
      >
        {getInitials(person.name)}
      </AppText>
      {person.photoUrl ? (
        <MediaImage
          file={{ url: person.photoUrl }}
          isThumbnail
          hasPlaceholder={false}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
