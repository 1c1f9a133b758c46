import { View } from 'react-native';
import { radius, themedStyles } from './theme';
import { Touchable } from './touchable';

export interface ToggleProps {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
  disabled?: boolean;
}

/** A switch that shows the server's value, so it moves only after the change has been saved. */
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
      <View style={[styles.rail, on && styles.on, disabled && styles.disabled]}>
        <View style={styles.knob} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  rail: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colours.outline },
  on: { alignItems: 'flex-end', backgroundColor: colours.brand },
  disabled: { opacity: 0.4 },
  knob: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colours.card },
}));
