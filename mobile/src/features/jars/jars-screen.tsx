import { MAX_JARS, type Jar } from '@family/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { useFormat } from '../../ui/format';
import { CardList } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Message } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Loaded } from '../connection/loaded';
import { useMay } from '../membership/use-account';
import { GoalProgress } from './goal-progress';
import { useJars } from './use-jars';

export function JarsScreen() {
  const { t } = useTranslation();
  const query = useJars();
  const mayAdd = useMay('manage') && query.data && query.data.items.length < MAX_JARS;

  return (
    <Screen
      title={t('jars.title')}
      footer={
        mayAdd && (
          <Button icon="add" label={t('jars.new')} onPress={() => router.push('/jars/new')} />
        )
      }
    >
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <Message icon="jar" title={t('jars.save')} text={t('jars.about')} />
          ) : (
            <>
              <Text colour="soft">{t('jars.about')}</Text>
              <CardList>
                {items.map((jar) => (
                  <JarRow key={jar.id} jar={jar} />
                ))}
              </CardList>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

function JarRow({ jar }: { jar: Jar }) {
  return (
    <ListRow
      badge={{ icon: 'jar' }}
      title={jar.name}
      value={
        <Text kind="strong" figures>
          {useFormat().money(jar.balanceCents)}
        </Text>
      }
      below={jar.progress && <GoalProgress jar={jar} />}
      onPress={() => router.push(`/jars/${jar.id}`)}
    />
  );
}
