import { View } from 'react-native';
import { radius, themedStyles } from './theme';

/** Hidden from screen readers, because the text beside it gives the same information. */
export function ProgressBar({ done, of, onHero }: { done: number; of: number; onHero?: boolean }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, onHero && styles.heroTrack]}>
      <View style={[styles.done, onHero && styles.heroDone, { flex: Math.max(done, 0) }]} />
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
  heroTrack: { backgroundColor: colours.heroRaised },
  heroDone: { backgroundColor: colours.accent },
  done: { borderRadius: radius.round, backgroundColor: colours.brand },
}));
