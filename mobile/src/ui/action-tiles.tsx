import { View } from 'react-native';
import { Badge } from './badge';
import type { IconName } from './icon';
import { Caption, Text } from './text';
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

/** Two to a line, or one when their words need the room. */
export function PersonTiles({
  tiles,
  disabled,
}: {
  tiles: (Omit<Action, 'icon'> & { id: string; name: string; amount: string })[];
  disabled?: boolean;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.tiles, disabled && styles.disabled]}>
      {tiles.map(({ id, name, amount, label, onPress }) => (
        <Touchable
          key={id}
          aria-label={label}
          disabled={disabled}
          onPress={() => onPress()}
          style={styles.person}
        >
          <Badge initialOf={name} tone="notice" />
          <View style={styles.words}>
            <Text kind="strong">{name}</Text>
            <Caption figures>{amount}</Caption>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row' },
  disabled: { opacity: 0.4 },
  round: { flex: 1, alignItems: 'center', justifyContent: 'flex-start', gap: space.tight },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.close },
  person: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.close,
    padding: 12,
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
  words: { flexShrink: 1 },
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
