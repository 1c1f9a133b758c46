import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radius, tones, useColours, type Tone } from './theme';

export type BadgeProps = { tone?: Tone; large?: boolean } & (
  { icon: IconName } | { initialOf: string }
);

/** A round mark: an icon, or a person's initial. */
export function Badge({ tone = 'brand', large, ...mark }: BadgeProps) {
  const { ground, ink } = tones[tone];
  const width = large ? 68 : 42;
  const backgroundColor = useColours()[ground];
  return (
    <View
      aria-hidden
      style={{
        width,
        height: width,
        borderRadius: radius.round,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {'icon' in mark ? (
        <Icon name={mark.icon} colour={ink} size={large ? 'large' : 'base'} />
      ) : (
        <Text kind="strong" colour={ink} allowFontScaling={false}>
          {/[\p{L}\p{N}]/u.exec(mark.initialOf)?.[0].toUpperCase()}
        </Text>
      )}
    </View>
  );
}
