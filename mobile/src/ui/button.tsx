import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useEnlarged } from './text-scale';
import { radius, size, space, useColours, type Colour } from './theme';
import { Touchable } from './touchable';

type Look = { ground?: Colour; ink: Colour };

const looks = {
  main: { ground: 'brand', ink: 'onBrand' },
  second: { ground: 'brandTint', ink: 'brand' },
  danger: { ground: 'troubleTint', ink: 'trouble' },
  accent: { ground: 'accent', ink: 'onAccent' },
  onHero: { ground: 'heroRaised', ink: 'onHero' },
  link: { ink: 'brand' },
  /** A link within a line of small text. Its touch target is taller than the line. */
  inline: { ink: 'brand' },
  inlineOnHero: { ink: 'accent' },
} satisfies Record<string, Look>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof looks;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({ label, onPress, kind = 'main', icon, busy, disabled }: ButtonProps) {
  const colours = useColours();
  const enlarged = useEnlarged();
  const { ground, ink }: Look = looks[kind];
  const isInline = kind === 'inline' || kind === 'inlineOnHero';
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        ground && [styles.filled, { backgroundColor: colours[ground] }],
        isInline && !enlarged && styles.inline,
        disabled && styles.disabled,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[ink]} />
      ) : (
        icon && !enlarged && <Icon name={icon} colour={ink} />
      )}
      <Text kind={isInline ? 'label' : 'strong'} colour={ink} align={ground && 'center'}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  colour?: Colour;
  tinted?: boolean;
}

export function IconButton({ label, icon, onPress, colour, tinted }: IconButtonProps) {
  const tint = { backgroundColor: useColours().brandTint };
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.round, tinted && tint]}>
      <Icon name={icon} colour={tinted ? 'brand' : colour} size={tinted ? 'base' : 'medium'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 8 },
  filled: {
    minHeight: size.button,
    paddingHorizontal: space.base,
    paddingVertical: space.tight,
    borderRadius: radius.button,
  },
  inline: { marginVertical: -space.close },
  disabled: { opacity: 0.4 },
  round: { alignItems: 'center', borderRadius: radius.round },
});
