import { useIsFocused } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from './icon';
import { LARGE_TYPE_SCALE, Text } from './text';
import { useTextScale } from './text-scale';
import { space, themedStyles } from './theme';
import { tabRole, Touchable } from './touchable';

export function TabBar({
  state,
  navigation,
  insets,
  tabs,
}: BottomTabBarProps & { tabs: { name: string; icon: IconName; label: string }[] }) {
  const styles = useStyles();
  const crowded = useTextScale() > 1;
  return (
    <View role="tablist" style={[styles.tabBar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, icon, label }) => {
        const selected = state.routes[state.index]?.name === name;
        const colour = selected ? 'brand' : 'soft';
        return (
          <Touchable
            key={name}
            role={tabRole}
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, !crowded && styles.evenTab]}
          >
            <Icon name={icon} colour={colour} size="medium" />
            <Text
              kind={selected ? 'label' : 'caption'}
              colour={colour}
              maxFontSizeMultiplier={LARGE_TYPE_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A bar that takes the tab bar's place in the simple view. */
export function BottomBar({ children }: { children: ReactNode }) {
  const paddingBottom = useSafeAreaInsets().bottom + space.base;
  return (
    <View style={{ paddingHorizontal: space.gutter, paddingTop: space.tight, paddingBottom }}>
      {children}
    </View>
  );
}

/** Hides inactive tabs, which the Tab key and screen readers could still reach in a browser. */
function HiddenUnlessFocused({ children }: { children: ReactNode }) {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={{ flex: 1, display: hidden ? 'none' : 'flex' }}>{children}</View>;
}

export const tabScreenLayout = ({ children }: { children: ReactNode }) => (
  <HiddenUnlessFocused>{children}</HiddenUnlessFocused>
);

const useStyles = themedStyles((colours) => ({
  tabBar: {
    flexDirection: 'row',
    backgroundColor: colours.card,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
  evenTab: { flexBasis: 0 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.hair,
    paddingTop: space.close,
    paddingBottom: 8,
  },
}));
