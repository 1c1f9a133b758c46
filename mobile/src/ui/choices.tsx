import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconName } from './icon';
import type { Choosing } from './select';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';
import { tabRole, Touchable } from './touchable';

/** A few choices side by side: `tabs` switch what is shown, and otherwise it is a form's field. */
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

export function Chips({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.chipScroll}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

/** A filter that is on or off. With an icon it opens a choice instead. */
export function Chip({
  label,
  on,
  icon,
  onPress,
}: {
  label: string;
  on: boolean;
  icon?: IconName;
  onPress: () => void;
}) {
  const styles = useStyles();
  const ink = on ? 'onBrand' : 'brand';
  return (
    <Touchable {...(!icon && { role: 'checkbox', 'aria-checked': on })} onPress={onPress}>
      <View style={[styles.chip, on && styles.on]}>
        <Text kind="label" colour={ink}>
          {label}
        </Text>
        {icon && <Icon name={icon} colour={ink} size="small" />}
      </View>
    </Touchable>
  );
}

export interface ToggleProps {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ label, on, onChange }: ToggleProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={styles.checkRow}
    >
      <View style={[styles.box, on && styles.on]}>
        {on && <Icon name="check" colour="onBrand" size="small" />}
      </View>
      <Text>{label}</Text>
    </Touchable>
  );
}

/** It shows what the server holds, so it moves only once the change is made. */
export function Toggle({ label, on, onChange, disabled }: ToggleProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
    >
      <View style={[styles.rail, on && [styles.on, styles.railOn], disabled && styles.disabled]}>
        <View style={styles.knob} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  on: { backgroundColor: colours.brand, borderColor: colours.brand },
  disabled: { opacity: 0.4 },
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
  chipScroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -space.gutter,
    marginVertical: -space.tight,
  },
  chips: { gap: space.tight, paddingHorizontal: space.gutter },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: space.base,
    paddingVertical: 8,
    borderRadius: radius.round,
    backgroundColor: colours.brandTint,
  },
  checkRow: { flexDirection: 'row', justifyContent: 'flex-start', alignItems: 'center', gap: 12 },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 8,
    borderColor: colours.outline,
  },
  rail: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colours.outline },
  railOn: { alignItems: 'flex-end' },
  knob: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colours.card },
}));
