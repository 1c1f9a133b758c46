import { useRef, useState } from 'react';
import { Platform, RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Spinner } from './placeholders';
import { useColours } from './theme';

const PULL_DISTANCE = 80;

/** Props for a scrolling view, and the spinner to put at its top where the platform draws none. */
export function usePullToRefresh(refresh?: () => Promise<unknown>) {
  const { brand } = useColours();
  const { top } = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);
  const touch = useRef({ scrolled: 0, startedAt: Infinity });

  function start() {
    setRefreshing(true);
    void refresh?.().finally(() => setRefreshing(false));
  }

  if (!refresh) return {};
  if (Platform.OS !== 'web') {
    const refreshControl = (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={start}
        tintColor={brand}
        progressViewOffset={top}
      />
    );
    return { props: { refreshControl } };
  }

  // In a browser RefreshControl does nothing, so the pull is read from the touches.
  const props: ScrollViewProps = {
    scrollEventThrottle: 100,
    onScroll: ({ nativeEvent }) => (touch.current.scrolled = nativeEvent.contentOffset.y),
    onTouchStart({ nativeEvent: { changedTouches } }) {
      touch.current.startedAt =
        touch.current.scrolled > 0 ? Infinity : (changedTouches[0]?.pageY ?? Infinity);
    },
    onTouchEnd({ nativeEvent: { changedTouches } }) {
      if ((changedTouches[0]?.pageY ?? 0) - touch.current.startedAt > PULL_DISTANCE) start();
    },
  };
  return { props, spinner: refreshing && <Spinner /> };
}
