import { parseAmount, type ReceivingDetail } from '@family/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../api/client';
import { useWrite } from '../../api/use-write';
import { AmountField } from '../../ui/amount-field';
import { Button } from '../../ui/button';
import { useFormat } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { Caption } from '../../ui/text';
import { WriteButton } from '../connection/notices';
import { useAccountId } from '../membership/use-account';
import { Details, ShareButton } from './details';

/** For a rail without permanent details: asks for an amount, then shows that payment's details until their deadline. */
export function useOnePayment(detail: ReceivingDetail | null | undefined, fetchedAt: number) {
  const { t } = useTranslation();
  const { api, queryClient } = useClient();
  const accountId = useAccountId();
  const { locale } = useFormat();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<string>();
  /** The deadline of the payment that ran out, or that the person set aside for a new one. */
  const [ended, setEnded] = useState<{ expiresAt: string; ranOut: boolean }>();
  const payment = detail?.payment;

  // The deadline is timed from when the server answered, so that a wrong device clock does not matter.
  useEffect(() => {
    if (!payment) return;
    const timer = setTimeout(
      () => setEnded({ ...payment, ranOut: true }),
      fetchedAt + payment.secondsLeft * 1_000 - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [payment, fetchedAt]);

  const request = useWrite(async () => {
    const amount = parseAmount(text, { locale, currency: 'MXN' });
    if (!amount.ok || amount.minor === 0) return setProblem(amount.ok ? 'empty' : amount.reason);
    await api.receiving.expectPayment.call({ accountId, amountMinor: amount.minor });
    await queryClient.refetchQueries({ queryKey: api.receiving.list.key() });
    setEnded(undefined);
  });

  if (detail?.state !== 'per_payment') return undefined;
  if (payment && payment.expiresAt !== ended?.expiresAt) {
    return {
      button: <ShareButton detail={detail} />,
      content: (
        <>
          <Details detail={detail} />
          <Button
            kind="link"
            label={t('receive.onePayment.another')}
            onPress={() => setEnded({ ...payment, ranOut: false })}
          />
        </>
      ),
    };
  }

  function edit(typed: string) {
    setText(typed);
    setProblem(undefined);
  }
  return {
    button: (
      <WriteButton write={request} label={t('receive.onePayment.get')} onPress={request.run} />
    ),
    content: (
      <>
        {ended?.ranOut && <Notice icon="clock">{t('receive.onePayment.expired')}</Notice>}
        <AmountField
          label={t('receive.onePayment.amount')}
          currency="MXN"
          value={text}
          onChangeText={edit}
          problem={problem}
        />
        <Caption>{t('receive.onePayment.how')}</Caption>
        {payment && !ended?.ranOut && (
          <Button
            kind="link"
            label={t('receive.onePayment.back')}
            onPress={() => setEnded(undefined)}
          />
        )}
      </>
    ),
  };
}
