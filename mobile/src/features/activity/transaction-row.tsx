import type { Transaction } from '@family/core';
import { isToday } from 'date-fns/isToday';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/format';
import { ListRow } from '../../ui/list-row';
import { Caption, Text } from '../../ui/text';
import { describeTransaction } from './describe-transaction';
import { useShownAmount } from './use-shown-amount';

/** Set `dated` in a list that has no day headings, so that the row shows its own date. */
export function TransactionRow({
  transaction,
  dated,
}: {
  transaction: Transaction;
  dated?: boolean;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, refId, type, state, amountCents, occurredAt } = transaction;
  const { amount, original, money } = useShownAmount(transaction);
  const { icon, tone, title, notes, struck, undone } = describeTransaction(t, transaction, money);
  const when =
    dated && notes.length <= 1
      ? [(isToday(occurredAt) ? format.time : format.day)(occurredAt)]
      : [];
  const isTransfer = type === 'send' && transaction.transfer !== null;
  const postedColour = amountCents > 0 ? 'good' : 'text';

  return (
    <ListRow
      badge={isTransfer ? { initialOf: title, tone } : { icon, tone }}
      title={title}
      subtitle={[
        [...notes, ...when].join(' · '),
        ...(type === 'fee' ? [] : [transaction.memo, transaction.note]),
      ]
        .filter(Boolean)
        .join('\n')}
      subtitleColour={tone === 'trouble' ? 'trouble' : 'soft'}
      onPress={() => router.push(isTransfer ? `/transfers/${refId}` : `/transactions/${id}`)}
      value={
        <>
          <Text
            kind="strong"
            figures
            struck={struck}
            colour={state === 'posted' && !undone ? postedColour : 'soft'}
          >
            {amount}
          </Text>
          {original && <Caption figures>{original}</Caption>}
        </>
      }
    />
  );
}
