import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { createContext, use } from 'react';
import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import { LeastTextScale, useTextScale } from './text-scale';
import { useColours, type Colour } from './theme';

export const fonts = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

/** A browser shows text in its own font until Inter has arrived. */
const familyOf = (font: keyof typeof fonts) =>
  Platform.OS === 'web' ? `${font}, system-ui, sans-serif` : font;
const regular = familyOf('Inter_400Regular');
const semiBold = familyOf('Inter_600SemiBold');
const bold = familyOf('Inter_700Bold');

export const type = StyleSheet.create({
  giant: { fontFamily: bold, fontSize: 60, lineHeight: 68, letterSpacing: -1.5 },
  balance: { fontFamily: bold, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  amount: { fontFamily: bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  title: { fontFamily: bold, fontSize: 27, lineHeight: 34, letterSpacing: -0.6 },
  large: { fontFamily: semiBold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: semiBold, fontSize: 17, lineHeight: 24 },
  strong: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  // Below 16, Safari zooms in on a field that takes the focus.
  input: { fontFamily: regular, fontSize: 16 },
  label: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: semiBold, fontSize: 11, lineHeight: 14, letterSpacing: -0.3 },
});

/** Large text styles are enlarged less, because they need it less and have less room. */
export const LARGE_TYPE_SCALE = 1.3;
const largeKinds = new Set(['giant', 'large', 'balance', 'amount', 'title']);

/** The most that text may be enlarged inside something that cannot grow, such as a header. */
export const MaxTextScale = createContext<number | undefined>(undefined);

/** A text style at the reader's size. Phones scale text themselves, but in a browser we have to. */
export function useType(kind: keyof typeof type, mostScale = Infinity) {
  const devicesScale = Math.min(useTextScale(), mostScale);
  const wanted = Math.max(
    devicesScale,
    Math.min(use(LeastTextScale), largeKinds.has(kind) ? 1 : mostScale),
  );
  const scale = Platform.OS === 'web' ? wanted : wanted / Math.max(devicesScale, 1);
  if (scale <= 1) return type[kind];
  const { fontSize, lineHeight }: { fontSize: number; lineHeight?: number } = type[kind];
  return [type[kind], { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  figures: { fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
});

interface TextProps extends Omit<NativeTextProps, 'style'> {
  kind?: keyof typeof type;
  colour?: Colour;
  align?: 'center' | 'right';
  /** For amounts and account numbers: every digit is as wide as the next. */
  figures?: boolean;
  struck?: boolean;
}

export function Text({
  kind = 'body',
  colour = 'text',
  align,
  figures,
  struck,
  maxFontSizeMultiplier,
  ...rest
}: TextProps) {
  const usualMost = use(MaxTextScale) ?? (largeKinds.has(kind) ? LARGE_TYPE_SCALE : undefined);
  const mostScale = maxFontSizeMultiplier ?? usualMost;
  const sized = useType(kind, mostScale);
  const look = { color: useColours()[colour], textAlign: align };
  return (
    <NativeText
      maxFontSizeMultiplier={mostScale}
      style={[styles.text, sized, look, figures && styles.figures, struck && styles.struck]}
      {...rest}
    />
  );
}

export const Caption = (props: TextProps) => <Text kind="caption" colour="soft" {...props} />;

export const Title = (props: TextProps) => <Text kind="title" role="heading" {...props} />;

export const Heading = (props: TextProps) => (
  <Text kind="strong" role="heading" aria-level={2} {...props} />
);
