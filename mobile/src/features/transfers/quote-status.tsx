import {
  arrivalBy,
  describeRefusal,
  fixedRateOf,
  QUOTE_LIFE_SECONDS,
  type PayoutRail,
} from '@family/core';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../api/connection';
import { describeFailure, isWorthRetrying } from '../../api/failures';
import type { ButtonProps } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Caption } from '../../ui/text';
import { usePolledValue } from '../../ui/use-polled-value';
import { OfflineNotice } from '../connection/notices';
import type { LiveQuotes } from './use-quotes';

/** Why the quote cannot be sent, if it cannot. */
export function Obstacle({
  live: { refusal, isCurrent, error, renew, renewing },
  fallbackAction,
}: {
  live: LiveQuotes;
  fallbackAction?: ButtonProps;
}) {
  const { t } = useTranslation();
  if (!useOnline()) return <OfflineNotice />;
  if (error) {
    const retry = { label: t('actions.tryAgain'), busy: renewing, onPress: () => void renew() };
    return (
      <Notice tone="trouble" action={isWorthRetrying(error) ? retry : fallbackAction}>
        {describeFailure(t, error)}
      </Notice>
    );
  }
  // `NameQuestion` asks about this one, above the amounts.
  if (refusal?.code === 'name_unconfirmed') return null;
  // This is about the recipient, so it shows even before an amount is typed.
  if (refusal?.code === 'name_check_pending')
    return <Notice icon="clock">{describeRefusal(t, refusal)}</Notice>;
  return isCurrent && refusal && <Notice tone="trouble">{describeRefusal(t, refusal)}</Notice>;
}

const stopwatch = () => performance.now();

export function Countdown({ live: { expiry: until, quotes } }: { live: LiveQuotes }) {
  const { t } = useTranslation();
  const now = usePolledValue(stopwatch, 500);
  if (until === undefined || quotes.every(({ targetCurrency }) => fixedRateOf(targetCurrency)))
    return null;
  const seconds = Math.min(
    differenceInSeconds(until, now, { roundingMethod: 'ceil' }),
    QUOTE_LIFE_SECONDS,
  );
  return (
    <Row centred gap="tight">
      <Icon name="timer" colour="soft" size="small" />
      <Caption figures>
        {seconds > 0 ? t('send.rateHeld', { seconds }) : t('send.renewing')}
      </Caption>
    </Row>
  );
}

export function Arrival({ rail }: { rail: PayoutRail }) {
  const { t } = useTranslation();
  const arrival = arrivalBy(rail);
  const colour = arrival === 'instant' ? 'good' : 'soft';
  return (
    <Row gap="tight">
      <Icon name={arrival === 'instant' ? 'instant' : 'clock'} colour={colour} size="small" />
      <Caption colour={colour}>{t(`send.arrival.${arrival}`)}</Caption>
    </Row>
  );
}
