import { atom, useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radius, size, space, themedStyles } from './theme';

type ToastType = 'success' | 'info' | 'error';

/** The height of the focused screen's footer and tab bar, which toasts must stay above. */
export const footerHeightAtom = atom(0);

let latest: { message: string; type: ToastType; endsAt: number } | undefined;
let openSheets = 0;

export function toast(message: string, type: ToastType = 'success'): void {
  latest = { message, type, endsAt: performance.now() + (type === 'success' ? 2_500 : 7_000) };
  showLatest();
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows the latest toast again in the frontmost window, for the time that it has left. */
function showLatest() {
  const visibilityTime = (latest?.endsAt ?? 0) - performance.now();
  if (!latest || visibilityTime <= 0) return;
  // Show the toast at the top if a sheet or the keyboard covers the bottom.
  const position = openSheets > 0 || Keyboard.isVisible() ? 'top' : 'bottom';
  Toast.show({ type: latest.type, text1: latest.message, position, visibilityTime });
}

function Pill({
  icon,
  text1,
  isVisible,
  position,
}: {
  icon: IconName;
  text1?: string;
  isVisible: boolean;
  position: string;
}) {
  const styles = useStyles();
  const footerHeight = Math.max(useAtomValue(footerHeightAtom), size.button + space.gutter);
  if (!isVisible) return null;
  return (
    <View role="alert" style={[styles.pill, position === 'bottom' && { bottom: footerHeight }]}>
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

export function Toasts({ overSheet }: { overSheet?: boolean }) {
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!overSheet) return;
    openSheets += 1;
    return () => {
      openSheets -= 1;
      // A toast shown as the sheet closes would otherwise disappear with it.
      showLatest();
    };
  }, [overSheet]);
  return (
    <Toast config={config} topOffset={top + space.close} bottomOffset={bottom + space.close} />
  );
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
