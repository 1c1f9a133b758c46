import { atom, useAtom } from 'jotai';
import { useEffect } from 'react';
import { View } from 'react-native';

/** The second tap of a double tap comes within this time, and lands within this many points. */
const DOUBLE_TAP_MS = 450;
const DOUBLE_TAP_REACH = 24;

export const lastTapAtom = atom<{ pageX: number; pageY: number } | null>(null);

/**
 * Covers the spot that was just tapped, for a moment. Whatever the tap brings there, such as the next
 * screen's button, is then safe from a second tap. Each window needs its own: the app's, and a sheet's.
 */
export function TapShield() {
  const [tap, setTap] = useAtom(lastTapAtom);
  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(() => setTap(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tap, setTap]);

  if (!tap) return null;
  const [left, top, side] = [
    tap.pageX - DOUBLE_TAP_REACH,
    tap.pageY - DOUBLE_TAP_REACH,
    2 * DOUBLE_TAP_REACH,
  ];
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      style={{ position: 'absolute', left, top, width: side, height: side }}
    />
  );
}
