import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './layout';
import { Caption, LARGE_TYPE_SCALE, Text } from './text';
import { useEnlarged } from './text-scale';
import { space } from './theme';

/** A label and its value on one line. Screen readers announce them together. */
export function Fact({ label, value, strong }: { label: string; value: string; strong?: boolean }) {
  const kind = strong ? 'strong' : 'body';
  // An amount in the millions is enlarged less, so that it stays on one line.
  const mostScale = /\S{15}/.test(value) ? LARGE_TYPE_SCALE : undefined;
  return (
    <Row spread accessible>
      <Text kind={kind} colour={strong ? 'text' : 'soft'}>
        {label}
      </Text>
      <View style={styles.value}>
        <Text
          kind={kind}
          align="right"
          figures={!value.includes('-')}
          selectable
          maxFontSizeMultiplier={mostScale}
        >
          {value}
        </Text>
      </View>
    </Row>
  );
}

/** A large value under its label, for details that people read aloud or copy. */
export function LargeFact({
  label,
  value,
  control,
}: {
  label: string;
  value: string;
  control?: ReactNode;
}) {
  const enlarged = useEnlarged();
  // A number too long for its line should break between its groups.
  const shown = enlarged ? value.replaceAll('\u00A0', ' ') : value;
  return (
    <View style={styles.large}>
      <View accessible style={enlarged ? styles.wholeLine : styles.fill}>
        <Caption>{label}</Caption>
        <Text kind={enlarged ? 'strong' : 'heading'} selectable>
          {shown}
        </Text>
      </View>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  value: { marginLeft: 'auto', maxWidth: '100%' },
  fill: { flex: 1 },
  wholeLine: { width: '100%' },
  large: {
    flexWrap: 'wrap',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.close,
    paddingVertical: space.close,
  },
});
