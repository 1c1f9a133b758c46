import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size } from './theme';

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});

/** React Native gives `tab` no trait on iOS, so VoiceOver would not say that it can be pressed. */
export const tabRole = Platform.OS === 'ios' ? 'button' : 'tab';

/** Whatever can be tapped: large enough for a thumb, and visibly pressed. */
export function Touchable({
  style,
  ...rest
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}
