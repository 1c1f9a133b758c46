import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { themedStyles } from './theme';
import { Touchable } from './touchable';

interface CheckboxProps {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

export function Checkbox({ label, on, onChange }: CheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-checked={on} onPress={() => onChange(!on)} style={styles.row}>
      <View style={[styles.box, on && styles.on]}>
        {on && <Icon name="check" colour="onBrand" size="small" />}
      </View>
      <Text>{label}</Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', justifyContent: 'flex-start', alignItems: 'center', gap: 12 },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 8,
    borderColor: colours.outline,
  },
  on: { backgroundColor: colours.brand, borderColor: colours.brand },
}));
