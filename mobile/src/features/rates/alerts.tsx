import {
  describeProblem,
  parseRate,
  tenThousandthsOf,
  type PayoutCurrency,
  type Rate,
  type RateAlert,
} from '@family/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useWrite } from '../../api/use-write';
import { IconButton } from '../../ui/button';
import { TextField } from '../../ui/field';
import { useFormat } from '../../ui/format';
import { CardList } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Heading } from '../../ui/text';
import { toast } from '../../ui/toasts';
import { FailureNotice, WriteButton } from '../connection/notices';

/** A rate twice as high as the latest, or half as high, has a misplaced decimal point. */
const isFarFrom = (one: Rate, other: Rate) => tenThousandthsOf(one) > 2 * tenThousandthsOf(other);

export function NewAlert({ currency, latest }: { currency: PayoutCurrency; latest?: Rate }) {
  const { t } = useTranslation();
  const api = useApi();
  const { locale, rateAsMoney } = useFormat();
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);
  const parsed = parseRate(text, { locale, currency });

  const isSlip =
    latest && (!parsed.ok || isFarFrom(parsed.value, latest) || isFarFrom(latest, parsed.value));
  const problem = isSlip
    ? t('rates.typeNear', { rate: rateAsMoney({ rate: latest, currency }) })
    : !parsed.ok && describeProblem(t, parsed.reason);
  const add = useWrite(async () => {
    setTried(Boolean(problem));
    if (!parsed.ok || isSlip) return;
    await api.rates.addAlert.call({ currency, rate: parsed.value });
    setText('');
    toast(t('rates.added'));
  });

  return (
    <>
      <TextField
        label={t('rates.tellMe', { currency })}
        error={(tried && problem) || undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => add.run()}
        inputMode="decimal"
        autoComplete="off"
      />
      <WriteButton write={add} icon="bell" label={t('rates.add')} onPress={add.run} />
    </>
  );
}

export function Alerts({ alerts }: { alerts: RateAlert[] }) {
  const { t } = useTranslation();
  if (alerts.length === 0) return null;
  return (
    <>
      <Heading>{t('rates.alerts')}</Heading>
      <CardList>
        {alerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} />
        ))}
      </CardList>
    </>
  );
}

function AlertRow({ alert }: { alert: RateAlert }) {
  const { t } = useTranslation();
  const api = useApi();
  const remove = useWrite(() => api.rates.removeAlert.call({ id: alert.id }));
  const rate = useFormat().rateAsMoney(alert);
  return (
    <ListRow
      badge={{ icon: 'bell', tone: alert.reached ? 'good' : 'brand' }}
      title={rate}
      subtitle={t(alert.reached ? 'rates.reached' : 'rates.watching')}
      below={remove.error && <FailureNotice error={remove.error} />}
      control={
        <IconButton
          icon="delete"
          colour="soft"
          label={t('rates.delete', { rate })}
          onPress={remove.run}
        />
      }
    />
  );
}
