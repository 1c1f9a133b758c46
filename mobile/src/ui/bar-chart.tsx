import { View } from 'react-native';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';
import { Touchable } from './touchable';

const HEIGHT = 110;

interface Bar {
  key: string;
  /** Shown under the bar. */
  label: string;
  /** Shown over the bar. */
  figure: string;
  /** What a screen reader says. */
  description: string;
  size: number;
  chosen: boolean;
  onPress: () => void;
}

/** Upright bars, side by side. */
export function BarChart({ bars }: { bars: Bar[] }) {
  const styles = useStyles();
  const largest = Math.max(...bars.map(({ size }) => size), 1);
  return (
    <View style={styles.chart}>
      {bars.map(({ key, label, figure, description, size, chosen, onPress }) => (
        <Touchable
          key={key}
          aria-label={description}
          onPress={() => onPress()}
          style={styles.column}
        >
          <Text kind="tiny" colour={chosen ? 'text' : 'soft'} maxFontSizeMultiplier={1}>
            {figure}
          </Text>
          <View
            style={[
              styles.bar,
              chosen && styles.chosen,
              { height: Math.max((HEIGHT * size) / largest, 2) },
            ]}
          />
          <Text
            kind={chosen ? 'label' : 'caption'}
            colour={chosen ? 'text' : 'soft'}
            maxFontSizeMultiplier={1}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  chart: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -space.close },
  column: { flex: 1, maxWidth: 80, alignItems: 'center', justifyContent: 'flex-end', gap: 4 },
  bar: { width: '60%', borderRadius: radius.field / 2, backgroundColor: colours.outline },
  chosen: { backgroundColor: colours.brand },
}));
