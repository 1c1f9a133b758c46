import { View } from 'react-native';
import { Pill } from './badge';
import { Sun } from './hero';
import { Row } from './layout';
import { Caption, Text } from './text';
import { radius, space, themedStyles } from './theme';

const HIDDEN = '••••';
// The card picture has a fixed size, so its text can be enlarged only a little.
const printed = { maxFontSizeMultiplier: 1.15 };

interface PaymentCardProps {
  brand: string;
  last4: string | null;
  caption: string;
  label: string;
  statusLabel?: string;
}

export function PaymentCard({ brand, last4, caption, label, statusLabel }: PaymentCardProps) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={[label, statusLabel].join(' ').trim()}
      style={styles.card}
    >
      {!statusLabel && <Sun />}
      <Row spread>
        <Text kind="heading" colour="onHero" {...printed}>
          {brand}
        </Text>
        {statusLabel && <Pill tone="brand">{statusLabel}</Pill>}
      </Row>
      <View>
        <Text kind="heading" colour="onHero" figures {...printed}>
          {[HIDDEN, HIDDEN, HIDDEN, last4 ?? HIDDEN].join('  ')}
        </Text>
        <Caption colour="onHeroSoft" {...printed}>
          {caption}
        </Caption>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    aspectRatio: 1.64,
    justifyContent: 'space-between',
    padding: space.gutter,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colours.hero,
  },
}));
