import { View } from 'react-native';
import { radius, themedStyles } from './theme';

/** Decoration: the words beside it say the same. */
export function ProgressBar({ done, of }: { done: number; of: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.done, { flex: Math.max(done, 0) }]} />
      <View style={{ flex: Math.max(of - done, 0) }} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  track: {
    flexDirection: 'row',
    height: 8,
    borderRadius: radius.round,
    backgroundColor: colours.brandTint,
  },
  done: { borderRadius: radius.round, backgroundColor: colours.brand },
}));
