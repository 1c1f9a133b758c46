import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from './badge';
import { Toggle, type ToggleProps } from './toggle';
import { Icon } from './icon';
import { Caption, Text } from './text';
import { useEnlarged, useTextScale } from './text-scale';
import { space, type Colour } from './theme';
import { Touchable } from './touchable';

interface ListRowProps {
  badge?: BadgeProps;
  title: string;
  subtitle?: string;
  subtitleColour?: Colour;
  /** Shown at the end of the row, or under the text when there is no room. */
  value?: ReactNode;
  below?: ReactNode;
  /** A separate control at the end of the row, such as a switch or a button. */
  control?: ReactNode;
  onPress?: () => void;
}

const NARROWEST_WORDS = 96;

export function ListRow({
  badge,
  title,
  subtitle,
  subtitleColour = 'soft',
  value,
  below,
  control,
  onPress,
}: ListRowProps) {
  const scale = useTextScale();
  const enlarged = useEnlarged();
  const Body = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Body onPress={onPress} style={styles.body}>
        {badge && !enlarged && <Badge {...badge} />}
        <View style={styles.wrapping}>
          <View style={[styles.words, { flexBasis: NARROWEST_WORDS * scale }]}>
            <Text kind="strong">{title}</Text>
            {subtitle ? <Caption colour={subtitleColour}>{subtitle}</Caption> : null}
          </View>
          {value && <View style={styles.value}>{value}</View>}
          {below && <View style={styles.below}>{below}</View>}
        </View>
      </Body>
      {control}
    </View>
  );
}

export const LinkRow = ({ to, ...row }: ListRowProps & { to: Href }) => (
  <ListRow {...row} value={<Icon name="next" colour="soft" />} onPress={() => router.push(to)} />
);

export function ToggleRow({
  on,
  onChange,
  disabled,
  ...row
}: ListRowProps & Omit<ToggleProps, 'label'>) {
  return (
    <ListRow
      {...row}
      control={<Toggle label={row.title} on={on} onChange={onChange} disabled={disabled} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.close },
  body: {
    flexGrow: 1,
    flexBasis: '60%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  wrapping: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  below: { width: '100%' },
  words: { flexGrow: 1, flexShrink: 1 },
  value: { alignItems: 'flex-end', marginLeft: 'auto', maxWidth: '100%' },
});
