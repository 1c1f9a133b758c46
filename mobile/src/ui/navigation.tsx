import { DarkTheme, DefaultTheme, router, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { IconButton } from './button';
import { TapShield } from './tap-shield';
import { type } from './text';
import { TextScaleProvider } from './text-scale';
import { size, space, themedStyles, useColours, useDark } from './theme';
import { Toasts } from './toasts';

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
        <TapShield />
      </View>
    </ThemeProvider>
  );
}

function BackButton() {
  const { t } = useTranslation();
  return <IconButton icon="back" label={t('actions.back')} onPress={() => router.back()} />;
}

/** With nothing at all on its left, the web's header would indent the title. */
const noBackButton = () => <View />;

export const withoutBackButton = Platform.select({
  web: { headerLeft: noBackButton },
  default: { headerBackVisible: false },
});

export const stackOptions = {
  headerShown: false,
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  headerTitleStyle: { fontFamily: type.heading.fontFamily, fontSize: type.heading.fontSize },
  ...(Platform.OS === 'web' && {
    headerLeft: ({ canGoBack }: { canGoBack?: boolean }) =>
      canGoBack ? <BackButton /> : noBackButton(),
    headerLeftContainerStyle: {
      paddingStart: space.close,
      minWidth: space.gutter - 4,
      marginEnd: 0,
    },
    headerRightContainerStyle: { paddingEnd: space.gutter },
  }),
} as const;

const useStyles = themedStyles((colours) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colours.page },
  column: { flex: 1, width: '100%', maxWidth: size.column },
}));
