import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radius, size, space, themedStyles } from './theme';

export function toast(message: string, type: 'success' | 'info' | 'error' = 'success'): void {
  // Android leaves a toast at the bottom under the keyboard.
  const position = Keyboard.isVisible() ? 'top' : 'bottom';
  Toast.show({
    type,
    position,
    text1: message,
    visibilityTime: type === 'success' ? 2_500 : 7_000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

function Pill({ icon, text1, isVisible }: { icon: IconName; text1?: string; isVisible: boolean }) {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <View role="alert" style={styles.pill}>
      <Icon name={icon} colour="page" size="small" />
      <Text kind="strong" colour="page">
        {text1}
      </Text>
    </View>
  );
}

const config: ToastConfig = {
  success: (shown) => <Pill icon="check" {...shown} />,
  info: (shown) => <Pill icon="info" {...shown} />,
  error: (shown) => <Pill icon="alert" {...shown} />,
};

export function Toasts() {
  const { top, bottom } = useSafeAreaInsets();
  const aboveTheMainAction = bottom + size.button + space.wide;
  return <Toast config={config} topOffset={top + space.close} bottomOffset={aboveTheMainAction} />;
}

const useStyles = themedStyles((colours) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '90%',
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radius.field,
    backgroundColor: colours.text,
    pointerEvents: 'none',
  },
}));
