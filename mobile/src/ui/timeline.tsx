import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from './format';
import { Icon } from './icon';
import { Card, Row } from './layout';
import { Caption, Text } from './text';
import { radius, space, themedStyles } from './theme';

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
  // Each step draws half of the line on either side of its dot, so the line holds when words wrap.
  const linkInto = (index: number) => [
    styles.link,
    index > 0 && steps[index] && (steps[index].at ? styles.done : styles.ahead),
  ];
  return (
    <Card>
      <View role="list" style={styles.list}>
        {steps.map(({ label, at, stopped }, index) => (
          <Row key={`${label} ${at}`} gap="base" role="listitem" accessible>
            <View style={styles.rail}>
              <View style={linkInto(index)} />
              <View
                style={[styles.dot, at !== undefined && styles.done, stopped && styles.stopped]}
              >
                {at && <Icon name={stopped ? 'close' : 'check'} colour="card" size="small" />}
              </View>
              <View style={linkInto(index + 1)} />
            </View>
            <View style={styles.words}>
              <Row spread>
                <Text kind="strong" colour={at ? 'text' : 'soft'}>
                  {label}
                </Text>
                <Caption figures>{at !== true && (at ? when(at) : t('activity.notYet'))}</Caption>
              </Row>
            </View>
          </Row>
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
  list: { marginVertical: -8 },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  words: { flex: 1, paddingVertical: space.close },
  link: { width: 2, flexGrow: 1 },
  ahead: { backgroundColor: colours.line },
  done: { backgroundColor: colours.brand, borderColor: colours.brand },
  stopped: { backgroundColor: colours.trouble, borderColor: colours.trouble },
}));
