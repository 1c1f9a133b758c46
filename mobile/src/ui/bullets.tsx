import { Column, Row } from './layout';
import { Text } from './text';
import { View } from 'react-native';

export function Bullets({ items }: { items: string[] }) {
  return (
    <Column gap="close" role="list">
      {items.map((item) => (
        <Row key={item} role="listitem">
          <View aria-hidden style={{ alignSelf: 'flex-start' }}>
            <Text>•</Text>
          </View>
          <Column fill>
            <Text>{item}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
