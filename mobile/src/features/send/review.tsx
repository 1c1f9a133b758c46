import { sumOfTotals } from '@family/core';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../api/failures';
import { Button } from '../../ui/button';
import { Fact } from '../../ui/facts';
import { useFormat } from '../../ui/format';
import { Column, Divider } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Skeleton } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';
import { Caption } from '../../ui/text';
import { ChangeNotice } from './change-notice';
import { Countdown, Obstacle } from './quote-status';
import { QuoteSummary } from './quote-summary';
import { type LiveQuotes } from './use-quotes';

interface ReviewProps {
  live: LiveQuotes;
  label: string;
  busy: boolean;
  disabled?: boolean;
  onConfirm: () => void;
  /** Below the figures. */
  extra?: ReactNode;
  /** Why the last try failed. */
  failure: unknown;
  /** What to say in its place, when money may have left all the same. */
  unanswered?: string;
}

/** The last look before any money leaves, for one send or several. */
export function Review({
  live,
  label,
  busy,
  disabled,
  onConfirm,
  extra,
  failure,
  unanswered,
}: ReviewProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { quotes } = live;
  return (
    <Screen
      title={t('send.review')}
      footer={
        <>
          {quotes.length > 0 && <ChangeNotice quotes={quotes} />}
          <Obstacle live={live} />
          {unanswered ? (
            <Notice icon="clock">{unanswered}</Notice>
          ) : (
            !live.refusal && !live.error && <NotSent error={failure} />
          )}
          {quotes.length > 1 && (
            <Fact strong label={t('send.allTogether')} value={format.money(sumOfTotals(quotes))} />
          )}
          <Button
            label={label}
            disabled={!live.payable || disabled}
            busy={busy}
            onPress={onConfirm}
          />
        </>
      }
    >
      {quotes.length === 0 && live.renewing && <Skeleton />}
      {quotes.map((quote, place) => (
        <Column key={quote.id} gap="gutter">
          {place > 0 && <Divider />}
          <QuoteSummary quote={quote} />
        </Column>
      ))}
      <Countdown until={live.expiry} />
      {extra}
      <Caption>{t('send.rights')}</Caption>
    </Screen>
  );
}

function NotSent({ error }: { error: unknown }) {
  const { t } = useTranslation();
  return error ? (
    <Notice tone="trouble" title={t('send.notSent')}>
      {describeFailure(t, error)}
    </Notice>
  ) : null;
}
