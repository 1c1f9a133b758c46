import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { useContentWidth } from './layout';
import { type } from './text';
import { useTextScale } from './text-scale';
import { space } from './theme';

/** Buttons side by side, sharing the width, and stacked when their words no longer fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.share}>{child}</View>)}
    </View>
  );
}

/** A letter's approximate width in ems. For example, "m" is three times as wide as "i". */
function emsOf(letter: string) {
  if (/[fijlrt ]/.test(letter)) return 0.31;
  return /[mw]/i.test(letter) ? 0.93 : 0.62;
}

/** The padding on both sides, the icon, and the gap after it. */
const ROOM_AROUND_LABEL = 56;

/** A `ButtonRow` that drops its icons if that keeps the buttons on one line. */
export function ButtonBar({ buttons }: { buttons: (ButtonProps | false)[] }) {
  const shown = buttons.filter((button) => button !== false);
  const letters = shown.flatMap(({ label }) => label.split(''));
  const ems = letters.reduce((sum, letter) => sum + emsOf(letter), 0);
  const around = shown.length * ROOM_AROUND_LABEL + (shown.length - 1) * space.close;
  const hasRoom = ems * type.strong.fontSize * useTextScale() + around <= useContentWidth();
  return (
    <ButtonRow>
      {shown.map(({ icon, ...button }) => (
        <Button key={button.label} icon={hasRoom ? icon : undefined} {...button} />
      ))}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.close },
  share: { flexGrow: 1, maxWidth: '100%' },
});
