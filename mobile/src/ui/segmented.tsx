import { View } from 'react-native';
import type { Choosing } from './select';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';
import { tabRole, Touchable } from './touchable';

/** A segmented control. With `tabs` it switches what is shown, and otherwise it is a form field. */
export function Segmented<Value extends string>({
  label,
  tabs,
  options,
  value,
  onChange,
}: Choosing<Value> & { label: string; tabs?: boolean }) {
  const styles = useStyles();
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            {...(tabs
              ? { role: tabRole, 'aria-selected': chosen }
              : { role: 'radio', 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosenSegment]}
          >
            <Text kind="strong" colour={chosen ? 'text' : 'soft'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radius.button,
    backgroundColor: colours.sunken,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: space.tight,
    borderRadius: radius.button - 3,
  },
  chosenSegment: { backgroundColor: colours.card },
}));
