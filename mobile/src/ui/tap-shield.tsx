import { atom, useAtom } from 'jotai';
import { useEffect } from 'react';
import { View } from 'react-native';

/** The second tap of a double tap comes within this time, and lands within this many points. */
const DOUBLE_TAP_MS = 450;
const DOUBLE_TAP_REACH = 24;

export const lastTapAtom = atom<{ pageX: number; pageY: number } | null>(null);

/**
 * Briefly blocks touches on the spot that was just tapped, so that the second tap of a double tap
 * cannot hit whatever appears there next. Each native window needs its own.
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
