import type { LimitRequest } from '@family/core';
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
import { useAccountId, useMay, useMembership } from '../membership/use-account';

/** Shows the owner the limit requests to answer, and shows a member the state of their own. */
export function LimitRequests() {
  const input = { accountId: useAccountId() };
  const requests = useQuery(useApi().limitRequests.list.queryOptions({ input })).data?.items ?? [];
  const Request = useMay('manage') ? RequestToAnswer : OwnRequest;
  return requests.map((request) => <Request key={request.id} request={request} />);
}

function useWordsOf({
  name,
  reason,
  amountCents,
  local,
  originalMinor,
  originalCurrency,
}: LimitRequest) {
  const { money } = useFormat();
  const owner = useMembership()?.ownerName ?? '';
  return {
    name,
    owner,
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

  const answer = useWrite(async (yes: boolean) => {
    if (!yes) return limitRequests.decline.call({ id });
    const granted = await confirm(t('ask.grantPurpose', words), (confirmation) =>
      limitRequests.grant.call({ id, amountCents, confirmation }),
    );
    if (granted) toast(t('ask.granted', words));
  });

  return (
    <>
      <Notice
        icon={request.kind === 'ask' ? 'ask' : 'card'}
        title={t(`ask.toOwner.${kind}.title`, words)}
        mainAction={{
          label: t('ask.grant', words),
          disabled: answer.offline,
          onPress: () => answer.run(true),
        }}
        action={{
          label: t(`ask.toOwner.${kind}.no`),
          disabled: answer.offline,
          onPress: () => answer.run(false),
        }}
      >
        {[
          t(
            request.wasAlreadyOver && kind !== 'ask'
              ? 'ask.alreadyOver'
              : `ask.toOwner.${kind}.text`,
            words,
          ),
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
  const dismiss = useWrite(() => limitRequests.dismiss.call({ id }));
  const look = {
    open: { icon: 'clock' },
    granted: { icon: 'check', tone: 'good' },
    declined: { icon: 'info' },
  } as const;
  const label = t(state === 'open' ? 'ask.withdraw' : 'actions.ok');
  return (
    <>
      <Notice {...look[state]} action={{ label, disabled: dismiss.offline, onPress: dismiss.run }}>
        {t(`ask.toMember.${kind}.${state}`, useWordsOf(request))}
      </Notice>
      <FailureNotice error={dismiss.error} />
    </>
  );
}
