import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

const light = {
  page: '#F7F5F0',
  card: '#FFFFFF',
  sunken: '#EAE7DF',
  line: '#E6E3DB',
  outline: '#869395',
  text: '#12262A',
  soft: '#566669',
  brand: '#0E4D54',
  onBrand: '#FFFFFF',
  brandTint: '#E2EFEF',
  accent: '#F6B93B',
  onAccent: '#12262A',
  notice: '#FDEFCB',
  good: '#12703F',
  goodTint: '#E0F2E6',
  trouble: '#B3261E',
  troubleTint: '#FBE6E3',
  violetTint: '#E6DEF7',
  skyTint: '#D6E7FB',
  roseTint: '#FADCE9',
  hero: '#0E4D54',
  heroRaised: '#2B6268',
  onHero: '#FFFFFF',
  onHeroSoft: '#C5DEDE',
  onHeroAccent: '#FFDD8F',
  scrim: '#0C171999',
};

const dark: typeof light = {
  ...light,
  page: '#0C1719',
  card: '#162528',
  sunken: '#223539',
  line: '#27393D',
  outline: '#64797C',
  text: '#EEF3F2',
  soft: '#9DB0B1',
  brand: '#7FD1CF',
  onBrand: '#0C1719',
  brandTint: '#1E3A3E',
  notice: '#453714',
  good: '#6FD89A',
  goodTint: '#173A28',
  trouble: '#FF9C92',
  troubleTint: '#43211E',
  violetTint: '#3A2F5C',
  skyTint: '#1F3A5C',
  roseTint: '#542A3E',
  hero: '#113C41',
  heroRaised: '#29545A',
  scrim: '#000000B3',
};

export type Colours = typeof light;
export type Colour = keyof Colours;

export const tones = {
  brand: { ground: 'brandTint', ink: 'brand' },
  notice: { ground: 'notice', ink: 'text' },
  good: { ground: 'goodTint', ink: 'good' },
  trouble: { ground: 'troubleTint', ink: 'trouble' },
  // These have no meaning, and only tell people apart.
  violet: { ground: 'violetTint', ink: 'text' },
  sky: { ground: 'skyTint', ink: 'text' },
  rose: { ground: 'roseTint', ink: 'text' },
} as const;

export type Tone = keyof typeof tones;

export const space = { none: 0, hair: 2, tight: 6, close: 10, base: 14, gutter: 20, wide: 32 };
export const radius = { field: 14, button: 16, card: 20, hero: 28, round: 999 };
export const size = { touch: 44, button: 50, column: 520 };

/** Read from the device once, for the whole app. In a browser, components that each ask can miss a change. */
export const IsDark = createContext(false);

export const useDark = () => use(IsDark);

export const useColours = () => (useDark() ? dark : light);

/** Returns a hook that gives the current theme's style sheet. Each sheet is built once. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (colours: Colours) => Sheet,
) {
  const sheets = { light: StyleSheet.create(build(light)), dark: StyleSheet.create(build(dark)) };
  return function useStyles() {
    return useDark() ? sheets.dark : sheets.light;
  };
}
