import { View } from 'react-native';
import { Caption, Text } from './text';
import { radius, space, themedStyles } from './theme';

/** One message of a conversation. The person's own messages are aligned right. */
export function Bubble({
  own,
  caption,
  children,
}: {
  own: boolean;
  caption: string;
  children: string;
}) {
  const styles = useStyles();
  return (
    <View accessible style={[styles.bubble, own && styles.own]}>
      <Caption>{caption}</Caption>
      <Text selectable>{children}</Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '92%',
    gap: space.hair,
    padding: space.base,
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
  own: { alignSelf: 'flex-end', backgroundColor: colours.brandTint },
}));
