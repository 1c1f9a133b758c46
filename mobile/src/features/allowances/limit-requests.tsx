import { coverCentsFor, remainingLimitCents, type LimitRequest } from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/use-write';
import { useFormat } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { toast } from '../../ui/toasts';
import { useConfirm } from '../confirmation/confirmation';
import { FailureNotice } from '../connection/notices';
import { useAccount, useAccountId, useMay, useMembership } from '../membership/use-account';
import { useCallActions } from '../membership/use-call-actions';

/** Shows the owner and deputies the limit requests to answer, and shows a member the state of their own. */
export function LimitRequests() {
  const input = { accountId: useAccountId() };
  const requests = useQuery(useApi().limitRequests.list.queryOptions({ input })).data?.items ?? [];
  const [isOwner, { id: ownId }] = [useMay('manage'), useMe()];
  return requests.map((request) => {
    const Request = isOwner || request.userId !== ownId ? RequestToAnswer : OwnRequest;
    return <Request key={request.id} request={request} />;
  });
}

function useWordsOf({
  name,
  reason,
  amountCents,
  local,
  originalMinor,
  originalCurrency,
  answeredBy,
  billCents,
}: LimitRequest) {
  const { money } = useFormat();
  const owner = useMembership()?.ownerName ?? '';
  return {
    name,
    owner: answeredBy ?? owner,
    mostCents: coverCentsFor(billCents),
    reason,
    cents: amountCents,
    amount: money(originalMinor, originalCurrency),
    added: money(local?.minor ?? amountCents, local?.currency),
  };
}

function RequestToAnswer({ request }: { request: LimitRequest }) {
  const { t } = useTranslation();
  const { limitRequests } = useApi();
  const confirm = useConfirm();
  const words = useWordsOf(request);
  const { id, amountCents } = request;
  const kind = useMe().id === request.userId ? 'ownDecline' : request.kind;

  const answer = useWrite(async (how: 'cover' | 'grant' | 'decline') => {
    if (how === 'decline') return limitRequests.decline.call({ id });
    const given = await (how === 'cover'
      ? confirm(t('cover.purpose', words), (confirmation) =>
          limitRequests.cover.call({ id, confirmation }),
        )
      : confirm(t('ask.grantPurpose', words), (confirmation) =>
          limitRequests.grant.call({ id, amountCents, confirmation }),
        ));
    if (given) toast(t(how === 'cover' ? 'cover.done' : 'ask.granted', words));
  });
  const disabled = answer.offline;
  const isDeputy = !useMay('manage');
  const own = useAccount().query.data?.spending;
  const leftCents = isDeputy && own ? Math.max(remainingLimitCents(own), 0) : Infinity;
  const isBeyondOwnLimit = (kind === 'decline' ? words.mostCents : amountCents) > leftCents;
  const calls = useCallActions();
  const grant = {
    label: t('ask.grant', words),
    disabled: disabled || amountCents > leftCents,
    onPress: () => answer.run('grant'),
  };
  const cover = {
    label: t('cover.offer'),
    disabled: disabled || isBeyondOwnLimit,
    onPress: () => answer.run('cover'),
  };

  return (
    <>
      <Notice
        icon={request.kind === 'ask' ? 'ask' : 'card'}
        title={t(`ask.toOwner.${kind}.title`, words)}
        mainAction={kind === 'decline' ? cover : grant}
        moreActions={[...(kind === 'decline' ? [grant] : []), ...(isBeyondOwnLimit ? calls : [])]}
        action={{
          label: t(`ask.toOwner.${kind}.no`),
          disabled,
          onPress: () => answer.run('decline'),
        }}
      >
        {[
          t(
            request.wasAlreadyOver && kind !== 'ask'
              ? 'ask.alreadyOver'
              : `ask.toOwner.${kind}.text`,
            words,
          ),
          kind === 'decline' ? t('cover.about') : [],
          isBeyondOwnLimit ? t('refusals.over_own_limit', { leftCents }) : [],
          isDeputy && !isBeyondOwnLimit ? t('deputy.countsForYou') : [],
          request.balanceIsShort ? t('ask.balanceIsShort') : [],
        ]
          .flat()
          .join(' ')}
      </Notice>
      <FailureNotice error={answer.error} />
    </>
  );
}

function OwnRequest({ request }: { request: LimitRequest }) {
  const { t } = useTranslation();
  const { limitRequests } = useApi();
  const { id, kind, state } = request;
  const words = useWordsOf(request);
  const calls = useCallActions();
  const dismiss = useWrite(() => limitRequests.dismiss.call({ id }));
  const look = {
    open: { icon: 'clock' },
    granted: { icon: 'check', tone: 'good' },
    covered: { icon: 'check', tone: 'good' },
    declined: { icon: 'info' },
  } as const;
  const label = t(state === 'open' ? 'ask.withdraw' : 'actions.ok');
  return (
    <>
      <Notice
        {...look[state]}
        moreActions={state === 'open' || state === 'declined' ? calls : []}
        action={{ label, disabled: dismiss.offline, onPress: dismiss.run }}
      >
        {state === 'covered'
          ? t('cover.toMember', words)
          : t(`ask.toMember.${kind}.${state}`, words)}
      </Notice>
      <FailureNotice error={dismiss.error} />
    </>
  );
}
