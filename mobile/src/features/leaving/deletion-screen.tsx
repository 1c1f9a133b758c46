import { MAX_SEND_CENTS, type Deletion } from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { unsaved } from '../../api/persisted-cache';
import { useDownload } from '../../api/use-download';
import { useWrite } from '../../api/use-write';
import { Button } from '../../ui/button';
import { useFormat } from '../../ui/format';
import { Card } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { Timeline } from '../../ui/timeline';
import { AskFirstButton } from '../confirmation/ask-first';
import { useConfirm } from '../confirmation/confirmation';
import { Loaded } from '../connection/loaded';
import { WriteButton } from '../connection/notices';

export function DeletionScreen() {
  const { t } = useTranslation();
  const { leaving } = useApi();
  const format = useFormat();
  const confirm = useConfirm();
  const download = useDownload();
  const query = useQuery(leaving.status.queryOptions(unsaved));
  const exportData = useWrite(() =>
    download((options) =>
      confirm(t('leaving.download'), (confirmation) =>
        leaving.exportData.call({ confirmation }, options),
      ),
    ),
  );

  return (
    <Screen title={t('leaving.title')} footer={query.data && <NextStep {...query.data} />}>
      <Loaded query={query}>
        {({ state, leftCents, keptUntil }) => (
          <>
            {state ? (
              <Progress state={state} waiting={leftCents === 0} />
            ) : (
              <Text>{t('leaving.about')}</Text>
            )}
            {leftCents > 0 && (
              <Notice title={t('leaving.withdrawFirst')}>
                {t(leftCents > MAX_SEND_CENTS ? 'leaving.sendSomeFirst' : 'leaving.withdrawText', {
                  cents: leftCents,
                  mostCents: MAX_SEND_CENTS,
                })}
              </Notice>
            )}
            {leftCents < 0 && (
              <Notice>{t('refusals.balance_owed', { owedCents: -leftCents })}</Notice>
            )}
            <Card>
              <Heading>{t('leaving.keptTitle')}</Heading>
              <Text colour="soft">{t('leaving.kept', { day: format.calendarDay(keptUntil) })}</Text>
            </Card>
            <WriteButton
              write={exportData}
              kind="second"
              icon="download"
              label={t('leaving.download')}
              onPress={exportData.run}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const states = ['requested', 'processing', 'done'] as const;

function Progress({ state, waiting }: { state: (typeof states)[number]; waiting: boolean }) {
  const { t } = useTranslation();
  const steps = states.map(
    (each, place) =>
      ({
        label: t(`leaving.states.${each}`),
        at: place <= states.indexOf(state) || undefined,
      }) as const,
  );
  return (
    <>
      <Timeline steps={steps} />
      {waiting && <Text>{t(state === 'requested' ? 'leaving.waiting' : 'leaving.erasing')}</Text>}
    </>
  );
}

function NextStep({ state, leftCents, mayLeaveRemainder }: Deletion) {
  const { t } = useTranslation();
  const { leaving } = useApi();
  const confirm = useConfirm();
  const request = () =>
    confirm(t('leaving.delete'), (confirmation) =>
      leaving.request.call({ leaveRemainder: mayLeaveRemainder, confirmation }),
    );
  const question = t('leaving.question');
  const cents = leftCents;
  if (cents > MAX_SEND_CENTS)
    return <Button label={t('send.title')} onPress={() => router.dismissTo('/send')} />;
  return (
    <>
      {leftCents > 0 && (
        <Button
          label={t('leaving.withdraw', { cents })}
          onPress={() => router.push('/settings/closing-payout')}
        />
      )}
      {mayLeaveRemainder && (
        <AskFirstButton
          label={t('leaving.leaveRemainder')}
          question={question}
          consequence={t('leaving.remainderText', { cents })}
          act={request}
        />
      )}
      {leftCents === 0 && !state && (
        <AskFirstButton
          icon="delete"
          label={t('leaving.delete')}
          question={question}
          consequence={t('leaving.about')}
          act={request}
        />
      )}
    </>
  );
}
