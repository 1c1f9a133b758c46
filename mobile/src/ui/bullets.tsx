import { Column, Row } from './layout';
import { Text } from './text';
import { View } from 'react-native';

const BULLET = '•';

export function Bullets({ items }: { items: string[] }) {
  return (
    <Column gap="close" role="list">
      {items.map((item) => (
        <Row key={item} role="listitem">
          <View aria-hidden style={{ alignSelf: 'flex-start' }}>
            <Text>{BULLET}</Text>
          </View>
          <Column fill>
            <Text>{item}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
