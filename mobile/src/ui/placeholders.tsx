import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Badge } from './badge';
import type { IconName } from './icon';
import { Card, Column, Row } from './layout';
import { Text } from './text';
import { useEnlarged } from './text-scale';
import { radius, space, themedStyles, useColours, type Tone } from './theme';

export function Skeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('connection.loading')}>
      <Card>
        {[1, 2, 3].map((row) => (
          <Row key={row}>
            <View style={styles.disc} />
            <Column fill gap="tight">
              <View style={[styles.bar, { width: '60%' }]} />
              <View style={[styles.bar, { width: '35%' }]} />
            </Column>
          </Row>
        ))}
      </Card>
    </View>
  );
}

export function Spinner({ children }: { children?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={children ? styles.message : undefined}>
      <ActivityIndicator aria-label={t('connection.loading')} color={useColours().brand} />
      {children && (
        <Text colour="soft" align="center">
          {children}
        </Text>
      )}
    </View>
  );
}

interface MessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  text?: string;
  children?: ReactNode;
}

export function Message({ icon, tone, title, text, children }: MessageProps) {
  const styles = useStyles();
  return (
    <View style={[styles.message, useEnlarged() && styles.tight]}>
      <Badge size="large" icon={icon} tone={tone} />
      <Column gap="tight" role="status">
        <Text kind="heading" align="center">
          {title}
        </Text>
        {text && (
          <Text colour="soft" align="center">
            {text}
          </Text>
        )}
      </Column>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  disc: {
    width: 42,
    height: 42,
    marginVertical: 4,
    borderRadius: radius.round,
    backgroundColor: colours.sunken,
  },
  bar: { height: 12, borderRadius: radius.round, backgroundColor: colours.sunken },
  tight: { paddingVertical: space.base, paddingHorizontal: 0 },
  message: {
    alignItems: 'center',
    gap: space.base,
    paddingVertical: space.wide,
    paddingHorizontal: space.gutter,
  },
}));
