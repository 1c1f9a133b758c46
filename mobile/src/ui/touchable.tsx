import { useSetAtom } from 'jotai';
import { createContext, use } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { lastTapAtom } from './tap-shield';
import { size } from './theme';

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});

/** React Native gives `tab` no trait on iOS, so VoiceOver would not say that it can be pressed. */
export const tabRole = Platform.OS === 'ios' ? 'button' : 'tab';

export const AfterPress = createContext(() => {});

/** The base of every tappable control. It is large enough for a thumb, and dims while pressed. */
export function Touchable({
  style,
  onPress,
  ...rest
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }) {
  const shieldTap = useSetAtom(lastTapAtom);
  const afterPress = use(AfterPress);

  function press(event: GestureResponderEvent) {
    const { pageX, pageY } = event.nativeEvent;
    // A press by a keyboard or a screen reader has no coordinates.
    if (pageX) shieldTap({ pageX, pageY });
    onPress?.(event);
    afterPress();
  }

  return (
    <Pressable
      onPress={press}
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}
