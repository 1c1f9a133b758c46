import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from './layout';
import { Caption, Text } from './text';
import { space } from './theme';

/** A label and its value on one line, read out together. */
export function Fact({ label, value, strong }: { label: string; value: string; strong?: boolean }) {
  const kind = strong ? 'strong' : 'body';
  return (
    <Row spread accessible>
      <Text kind={kind} colour={strong ? 'text' : 'soft'}>
        {label}
      </Text>
      <Text kind={kind} figures={!value.includes('-')} selectable>
        {value}
      </Text>
    </Row>
  );
}

/** A value to read out or copy, large, under its label. */
export function LargeFact({
  label,
  value,
  control,
}: {
  label: string;
  value: string;
  control?: ReactNode;
}) {
  return (
    <View style={styles.large}>
      <Column fill gap="none" accessible>
        <Caption>{label}</Caption>
        <Text kind="heading" selectable>
          {value}
        </Text>
      </Column>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  large: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.close,
    paddingVertical: space.close,
  },
});
