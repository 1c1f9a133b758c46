import { View } from 'react-native';
import { Badge } from './badge';
import type { IconName } from './icon';
import { useContentWidth } from './layout';
import { Caption, Text } from './text';
import { useEnlarged, useTextScale } from './text-scale';
import { radius, space, themedStyles, type Tone } from './theme';
import { Touchable } from './touchable';

interface Action {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A row of round icon buttons with labels below. With enlarged text it becomes a list. */
export function RoundActions({ actions, disabled }: { actions: Action[]; disabled?: boolean }) {
  const styles = useStyles();
  const enlarged = useEnlarged();
  return (
    <View style={[enlarged ? styles.list : styles.row, disabled && styles.disabled]}>
      {actions.map(({ icon, label, onPress }) => (
        <Touchable
          key={label}
          disabled={disabled}
          onPress={() => onPress()}
          style={enlarged ? styles.listed : styles.round}
        >
          <Badge icon={icon} size="medium" />
          <Text kind="label" align={enlarged ? undefined : 'center'}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function BigAction({ icon, label, tone, onPress }: Action & { tone?: Tone }) {
  return (
    <Touchable onPress={() => onPress()} style={useStyles().big}>
      <Badge icon={icon} tone={tone} size="medium" />
      <Text kind="large">{label}</Text>
    </Touchable>
  );
}

const TWO_BADGED_TILES = 350;

/** A grid of people, two to a row, or one when the text is too wide. */
export function PersonTiles({
  tiles,
  disabled,
}: {
  tiles: (Omit<Action, 'icon'> & { id: string; name: string; amount: string })[];
  disabled?: boolean;
}) {
  const styles = useStyles();
  const enlarged = useEnlarged();
  const hasRoomForBadges = useContentWidth() / useTextScale() >= TWO_BADGED_TILES;
  return (
    <View style={[styles.tiles, disabled && styles.disabled]}>
      {tiles.map(({ id, name, amount, label, onPress }) => (
        <Touchable
          key={id}
          aria-label={label}
          disabled={disabled}
          onPress={() => onPress()}
          style={[styles.person, enlarged && styles.wholeLine]}
        >
          {hasRoomForBadges && <Badge initialOf={name} tone="notice" size="small" />}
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
  list: { gap: space.close },
  listed: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.base,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.close },
  person: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 8,
    padding: 12,
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
  wholeLine: { flexBasis: '100%' },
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
