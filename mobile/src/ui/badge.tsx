import type { Country } from '@family/core';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { codeOnDemand } from './code-on-demand';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radius, tones, useColours, type Tone } from './theme';
const flags = codeOnDemand(() => import('./flags'));

function Flag({ of, width }: { of: Country | 'EU'; width: number }) {
  const { code } = flags.useCode();
  return code && <SvgXml xml={code.flagSvgs[of]} width={width} height={width} />;
}

const widths = { small: 36, base: 42, medium: 54, large: 68 };

export type BadgeProps = { tone?: Tone; size?: keyof typeof widths } & (
  { icon: IconName } | { initialOf: string } | { flagOf: Country | 'EU' }
);

export function Badge({ tone = 'brand', size = 'base', ...mark }: BadgeProps) {
  const { ground, ink } = tones[tone];
  const width = widths[size];
  const backgroundColor = useColours()[ground];
  return (
    <View
      aria-hidden
      style={{
        width,
        height: width,
        overflow: 'hidden',
        borderRadius: radius.round,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {'icon' in mark && <Icon name={mark.icon} colour={ink} size={size} />}
      {'flagOf' in mark && <Flag of={mark.flagOf} width={width} />}
      {'initialOf' in mark && (
        <Text kind="strong" colour={ink} maxFontSizeMultiplier={1}>
          {/[\p{L}\p{N}]/u.exec(mark.initialOf)?.[0].toUpperCase()}
        </Text>
      )}
    </View>
  );
}

export function Pill({ tone, children }: { tone: Tone; children: string }) {
  const { ground, ink } = tones[tone];
  const backgroundColor = useColours()[ground];
  return (
    <View
      style={{
        backgroundColor,
        borderRadius: radius.round,
        paddingHorizontal: 12,
        paddingVertical: 6,
      }}
    >
      <Text kind="label" colour={ink}>
        {children}
      </Text>
    </View>
  );
}
