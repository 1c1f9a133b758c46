import type { Deletion } from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useMe } from '../../api/me';
import { notPersisted } from '../../api/persisted-cache';
import { useDownload } from '../../api/use-download';
import { useWrite } from '../../api/use-write';
import { Bullets } from '../../ui/bullets';
import { Button } from '../../ui/button';
import { useFormat } from '../../ui/format';
import { Card, CardList } from '../../ui/layout';
import { LinkRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { Timeline } from '../../ui/timeline';
import { AskFirstButton } from '../confirmation/ask-first';
import { useConfirm } from '../confirmation/confirmation';
import { Loaded } from '../connection/loaded';
import { WriteButton } from '../connection/notices';
import { useSwitchAccount } from '../membership/use-account';
import { ChallengeNotices } from '../partner-codes/challenge-notices';

export function DeletionScreen() {
  const { t } = useTranslation();
  const { leaving } = useApi();
  const format = useFormat();
  const confirm = useConfirm();
  const download = useDownload();
  const about = useWhatDeletionDoes();
  const query = useQuery(leaving.status.queryOptions(notPersisted));
  const exportData = useWrite(() =>
    download((options) =>
      confirm(t('leaving.download'), (confirmation) =>
        leaving.exportData.call({ confirmation }, options),
      ),
    ),
  );

  const [isKept, setIsKept] = useState(false);
  // Until the status is fetched again, it still names a payout that may just have been cancelled.
  if (isKept) return <KeptScreen payoutId={query.data?.state ? null : query.data?.payoutId} />;

  return (
    <Screen
      title={t('leaving.title')}
      footer={query.data && <NextStep {...query.data} onKept={() => setIsKept(true)} />}
    >
      <Loaded query={query}>
        {({ state, leftCents, waitingFor, payoutId, keptUntil }) => (
          <>
            {!state && payoutId && <Notice icon="clock">{t('leaving.keptWithPayout')}</Notice>}
            {state ? <Progress state={state} /> : <Text>{about}</Text>}
            <WaitingFor state={state} waitingFor={waitingFor} />
            {state && <ChallengeNotices />}
            {payoutId && <PayoutLink id={payoutId} />}
            {leftCents > 0 && (
              <Notice title={t('leaving.withdrawFirst')}>
                {t('leaving.withdrawText', { cents: leftCents })}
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

function PayoutLink({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <CardList>
      <LinkRow to={`/transfers/${id}`} badge={{ icon: 'send' }} title={t('activity.seeTransfer')} />
    </CardList>
  );
}

/** Shown after "Keep my account", so that a second tap cannot land on a button that deletes it. */
function KeptScreen({ payoutId }: { payoutId?: string | null }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('notices.deletion_withdrawn.subject')}
      footer={<Button label={t('verification.goHome')} onPress={() => router.dismissTo('/')} />}
    >
      <Text>{t(useOwnAccountId() ? 'leaving.keptText' : 'leaving.keptAsMember')}</Text>
      {payoutId && (
        <>
          <Notice icon="clock">{t('leaving.keptWithPayout')}</Notice>
          <PayoutLink id={payoutId} />
        </>
      )}
    </Screen>
  );
}

const useOwnAccountId = () => useMe().accounts.find(({ role }) => role === 'owner')?.id;

function useWhatDeletionDoes() {
  const { t } = useTranslation();
  const others = useMe().accounts.length > 0 ? 'member' : 'nobody';
  return t(`leaving.about.${useOwnAccountId() ? 'owner' : others}`);
}

const states = ['requested', 'processing', 'done'] as const;

function Progress({ state }: { state: (typeof states)[number] }) {
  const { t } = useTranslation();
  const steps = states.map(
    (each, index) =>
      ({
        label: t(`leaving.states.${each}`),
        at: index <= states.indexOf(state) || undefined,
      }) as const,
  );
  return (
    <>
      <Timeline steps={steps} />
      {state === 'processing' && <Text>{t('leaving.erasing')}</Text>}
    </>
  );
}

function WaitingFor({ state, waitingFor }: Pick<Deletion, 'state' | 'waitingFor'>) {
  const { t } = useTranslation();
  const accountId = useOwnAccountId();
  const switchTo = useSwitchAccount();
  if (waitingFor.length === 0) return null;

  function openActivity() {
    if (accountId) switchTo(accountId);
    router.dismissTo('/activity');
  }
  return (
    <>
      <Text>{t(state ? 'leaving.waiting' : 'leaving.willWait')}</Text>
      <Bullets items={waitingFor.map((work) => t(`leaving.waitingFor.${work}`))} />
      {waitingFor.includes('deposit') && (
        <Notice action={{ label: t('activity.title'), onPress: openActivity }}>
          {t('leaving.findDeposit')}
        </Notice>
      )}
    </>
  );
}

function NextStep({
  state,
  leftCents,
  mayLeaveRemainder,
  onKept,
}: Deletion & { onKept: () => void }) {
  const { t } = useTranslation();
  const { leaving } = useApi();
  const confirm = useConfirm();
  const request = () =>
    confirm(t('leaving.delete'), (confirmation) =>
      leaving.request.call({ leaveRemainder: mayLeaveRemainder, confirmation }),
    );
  const question = t('leaving.question');
  const cents = leftCents;
  const about = useWhatDeletionDoes();
  const account = useOwnAccountId();
  const keep = useWrite(() => leaving.withdrawRequest.call().then(onKept));
  return (
    <>
      {leftCents > 0 && (
        <Button
          label={t('leaving.withdraw', { cents })}
          onPress={() => router.push({ pathname: '/settings/closing-payout', params: { account } })}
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
          consequence={about}
          act={request}
        />
      )}
      {state === 'requested' && (
        <WriteButton write={keep} kind="second" label={t('leaving.keep')} onPress={keep.run} />
      )}
    </>
  );
}
