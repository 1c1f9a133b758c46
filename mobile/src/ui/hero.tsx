import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle } from 'react-native-svg';
import { Icon, type IconName } from './icon';
import { useTextStyleThatFits } from './large-amount';
import { LARGE_TYPE_SCALE, Text, type } from './text';
import { radius, space, themedStyles, useColours } from './theme';
import { Touchable } from './touchable';

/** The brand's panel at the top of a screen. It runs under the status bar. */
export function Hero({ sunrise, children }: { sunrise?: boolean; children: ReactNode }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const paddingTop = top + (sunrise ? 110 : space.base);
  return (
    <View style={[styles.hero, { paddingTop }]}>
      {useIsFocused() && <StatusBar style="light" />}
      {sunrise && <Sun centre={{ right: 64, top: top + 60 }} radius={40} />}
      {children}
    </View>
  );
}

/** The sun from the logo. It sits in its parent's top right corner, unless `centre` moves it. */
export function Sun({ centre = { right: 10, top: 10 }, radius: core = 80 }) {
  const { accent, heroRaised } = useColours();
  const glow = core * 2.75;
  return (
    <View
      aria-hidden
      style={{ position: 'absolute', top: centre.top - glow, right: centre.right - glow }}
    >
      <Svg width={2 * glow} height={2 * glow}>
        <Circle cx={glow} cy={glow} r={glow} fill={heroRaised} opacity={0.35} />
        <Circle cx={glow} cy={glow} r={(core + glow) / 2} fill={heroRaised} opacity={0.7} />
        <Circle cx={glow} cy={glow} r={core} fill={accent} />
      </Svg>
    </View>
  );
}

/** A large amount, as large as fits. Its cents are smaller, so that the dollars are read first. */
export function HeroAmount({ giant, children: amount }: { giant?: boolean; children: string }) {
  const [whole, cents] = amount.split(/(?=[.,]\d\d$)/);
  const kind = useTextStyleThatFits(amount, { largest: giant ? 'giant' : 'balance' });
  return (
    <Text kind={kind} colour="onHero" figures maxFontSizeMultiplier={LARGE_TYPE_SCALE}>
      {whole}
      {cents && (
        <Text
          kind={type[kind].fontSize > type.title.fontSize ? 'title' : kind}
          colour="onHero"
          figures
          maxFontSizeMultiplier={LARGE_TYPE_SCALE}
        >
          {cents}
        </Text>
      )}
    </Text>
  );
}

export function HeroChip({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.chipTarget}>
      <View style={styles.chip}>
        <Icon name={icon} colour="onHeroAccent" size="small" />
        <Text kind="label" colour="onHeroAccent">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  hero: {
    gap: space.base,
    padding: space.gutter,
    overflow: 'hidden',
    backgroundColor: colours.hero,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
    marginBottom: space.tight,
  },

  chipTarget: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: -space.base,
    marginBottom: -4,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    paddingHorizontal: 12,
    paddingVertical: space.tight,
    borderRadius: radius.card,
    backgroundColor: colours.heroRaised,
  },
}));
