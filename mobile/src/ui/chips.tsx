import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';
import { Touchable } from './touchable';

export function Chips({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

/** A filter chip that toggles on and off. With an icon, it opens a list of options instead. */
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

const useStyles = themedStyles((colours) => ({
  scroll: {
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
  on: { backgroundColor: colours.brand },
}));
