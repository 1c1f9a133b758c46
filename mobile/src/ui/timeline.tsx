import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from './format';
import { Icon } from './icon';
import { Card, Row } from './layout';
import { Caption, Text } from './text';
import { radius, themedStyles } from './theme';

export interface Step {
  label: string;
  /** Absent while the step is still to come, and `true` if it is done but has no time. */
  at?: string | true;
  stopped?: boolean;
}

export function Timeline({ steps }: { steps: Step[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const when = (at: string) => (isToday(at) ? format.exactTime(at) : format.moment(at));
  return (
    <Card>
      <View role="list">
        {steps.map(({ label, at, stopped }, index) => (
          <View key={`${label} ${at}`} role="listitem" accessible>
            {index > 0 && <View style={[styles.link, at !== undefined && styles.done]} />}
            <Row gap="base">
              <View
                style={[styles.dot, at !== undefined && styles.done, stopped && styles.stopped]}
              >
                {at && <Icon name={stopped ? 'close' : 'check'} colour="card" size="small" />}
              </View>
              <Row fill spread>
                <Text kind="strong" colour={at ? 'text' : 'soft'}>
                  {label}
                </Text>
                <Caption figures>{at !== true && (at ? when(at) : t('activity.notYet'))}</Caption>
              </Row>
            </Row>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  dot: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colours.outline,
    borderRadius: radius.round,
  },
  link: { width: 2, height: 16, marginLeft: 11, backgroundColor: colours.line },
  done: { backgroundColor: colours.brand, borderColor: colours.brand },
  stopped: { backgroundColor: colours.trouble, borderColor: colours.trouble },
}));
