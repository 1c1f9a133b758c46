import { View } from 'react-native';
import { Badge } from './badge';
import type { IconName } from './icon';
import { Text } from './text';
import { radius, space, themedStyles, type Tone } from './theme';
import { Touchable } from './touchable';

interface Action {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Round icons in a row, each above its name. */
export function RoundActions({ actions, disabled }: { actions: Action[]; disabled?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, disabled && styles.disabled]}>
      {actions.map(({ icon, label, onPress }) => (
        <Touchable key={label} disabled={disabled} onPress={() => onPress()} style={styles.round}>
          <Badge icon={icon} size="medium" />
          <Text kind="label" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

/** A button that nobody can miss. */
export function BigAction({ icon, label, tone, onPress }: Action & { tone?: Tone }) {
  return (
    <Touchable onPress={() => onPress()} style={useStyles().big}>
      <Badge icon={icon} tone={tone} size="medium" />
      <Text kind="large">{label}</Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row' },
  disabled: { opacity: 0.4 },
  round: { flex: 1, alignItems: 'center', justifyContent: 'flex-start', gap: space.tight },
  big: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 16,
    padding: 16,
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
}));
