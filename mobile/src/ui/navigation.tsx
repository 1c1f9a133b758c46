import { DarkTheme, DefaultTheme, router, ThemeProvider, useIsFocused } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Icon, type IconName } from './icon';
import { LARGE_TYPE_SCALE, Text, type } from './text';
import { TextScaleProvider, useTextScale } from './text-scale';
import { size, space, themedStyles, useColours, useDark } from './theme';
import { Toasts } from './toasts';
import { tabRole, Touchable } from './touchable';

/** Themes the navigators, and in a wide window makes the app a centred column. */
export function AppFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { page, text, brand, line } = useColours();
  const base = useDark() ? DarkTheme : DefaultTheme;
  const colors = {
    ...base.colors,
    background: page,
    card: page,
    text,
    primary: brand,
    border: line,
  };
  return (
    <ThemeProvider value={{ ...base, colors }}>
      <StatusBar />
      <View style={styles.window}>
        <View role="main" style={styles.column}>
          <TextScaleProvider>
            {children}
            <Toasts />
          </TextScaleProvider>
        </View>
      </View>
    </ThemeProvider>
  );
}

function BackButton() {
  const { t } = useTranslation();
  return <IconButton icon="back" label={t('actions.back')} onPress={() => router.back()} />;
}

export const stackOptions = {
  headerShown: false,
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  headerTitleStyle: { fontFamily: type.heading.fontFamily, fontSize: type.heading.fontSize },
  ...(Platform.OS === 'web' && {
    headerLeft: ({ canGoBack }: { canGoBack?: boolean }) => canGoBack && <BackButton />,
    headerLeftContainerStyle: {
      paddingStart: space.close,
      minWidth: space.gutter - 4,
      marginEnd: 0,
    },
    headerRightContainerStyle: { paddingEnd: space.gutter },
  }),
} as const;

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

/** Stands where the tab bar would. */
export function BottomBar({ children }: { children: ReactNode }) {
  const paddingBottom = useSafeAreaInsets().bottom + space.base;
  return (
    <View style={{ paddingHorizontal: space.gutter, paddingTop: space.tight, paddingBottom }}>
      {children}
    </View>
  );
}

/** A browser keeps the other tabs in the page, where Tab and screen readers would find them. */
function HiddenUnlessFocused({ children }: { children: ReactNode }) {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={{ flex: 1, display: hidden ? 'none' : 'flex' }}>{children}</View>;
}

export const tabScreenLayout = ({ children }: { children: ReactNode }) => (
  <HiddenUnlessFocused>{children}</HiddenUnlessFocused>
);

const useStyles = themedStyles((colours) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colours.page },
  column: { flex: 1, width: '100%', maxWidth: size.column },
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
