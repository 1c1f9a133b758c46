import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useColours } from './theme';

/** Hides the whole app, open sheets included, without unmounting it. */
export function Cover({ children }: { children: ReactNode }) {
  // iOS cannot show a second Modal over an open one.
  const Layer = Platform.OS === 'ios' ? FullWindowOverlay : Modal;
  return (
    <Layer>
      <View
        aria-modal
        style={[
          StyleSheet.absoluteFill,
          { justifyContent: 'center', backgroundColor: useColours().page },
        ]}
      >
        {children}
      </View>
    </Layer>
  );
}
