import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useErrorRef } from './reveal-errors';
import { useTextScale } from './text-scale';
import { radius, useColours } from './theme';

/** A card of fixed height for a web page, which the screen scrolls to. While `hidden`, the page stays loaded. */
export function PageFrame({
  height,
  hidden,
  children,
}: {
  height: number;
  hidden?: boolean;
  children: ReactNode;
}) {
  const backgroundColor = useColours().card;
  return (
    <View
      ref={useErrorRef()}
      aria-hidden={hidden}
      style={{
        height: height * Math.max(useTextScale(), 1),
        backgroundColor,
        borderRadius: radius.card,
        overflow: 'hidden',
        opacity: hidden ? 0 : 1,
      }}
    >
      {children}
    </View>
  );
}
