import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { radius, size, space, themedStyles } from './theme';

interface LayoutProps extends Omit<ViewProps, 'style'> {
  gap?: keyof typeof space;
  fill?: boolean;
  centred?: boolean;
}

export const useContentWidth = () =>
  Math.min(useWindowDimensions().width, size.column) - 2 * space.gutter;

export function Column({
  gap = 'base',
  fill,
  centred,
  padded,
  footed,
  ...rest
}: LayoutProps & { padded?: boolean; footed?: boolean }) {
  const styles = useStyles();
  return (
    <View
      style={[
        { gap: space[gap] },
        fill && styles.fill,
        centred && styles.centred,
        padded && styles.padded,
        footed && styles.footed,
      ]}
      {...rest}
    />
  );
}

/** A horizontal layout. `spread` pushes children apart, and stacks them if they do not fit. */
export function Row({
  gap = 'close',
  fill,
  centred,
  spread,
  ...rest
}: LayoutProps & { spread?: boolean }) {
  const styles = useStyles();
  const layout = [fill && styles.fill, centred && styles.centred, spread && styles.spread];
  return <View style={[styles.row, { columnGap: space[gap] }, layout]} {...rest} />;
}

export function Card({ children }: { children: ReactNode }) {
  return <View style={useStyles().card}>{children}</View>;
}

export function CardList({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <CardSlice first={index === 0} last={index === rows.length - 1}>
          {row}
        </CardSlice>
      ))}
    </View>
  );
}

/** One row of a card, for virtualised lists that cannot use `CardList`. */
export function CardSlice({
  first,
  last,
  children,
}: {
  first: boolean;
  last: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      {!first && <Divider />}
      {children}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  footed: { paddingBottom: space.base },
  padded: { paddingTop: space.base, paddingBottom: space.close },
  centred: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap' },
  card: { backgroundColor: colours.card, borderRadius: radius.card, padding: 16, gap: space.close },
  slice: { backgroundColor: colours.card, paddingHorizontal: 16 },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  divider: { height: 1, backgroundColor: colours.line },
}));
