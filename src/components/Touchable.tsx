import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

const PRESSED_STYLE = { opacity: 0.6 };

/** The base of every control: a button role and a pressed state. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps) {
  return (
    <Pressable role={role} style={({ pressed }) => [style, pressed && PRESSED_STYLE]} {...props} />
  );
}
