import { jarMoveRefusal, refuse, type Jar, type JarDirection } from '@family/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useOnce } from '../../api/use-once';
import { useWrite } from '../../api/use-write';
import { Screen } from '../../ui/screen';
import { StatedAmountField, useStatedAmount } from '../../ui/stated-amount-field';
import { Caption } from '../../ui/text';
import { useConfirm } from '../confirmation/confirmation';
import { MissingRecordScreen } from '../connection/missing-record-screen';
import { WriteButton } from '../connection/notices';
import { useAccount } from '../membership/use-account';
import { useLinkedJar } from './use-jars';

export function MoveScreen() {
  const { t } = useTranslation();
  const query = useLinkedJar();
  const direction = useLocalSearchParams().direction === 'out' ? 'out' : 'in';
  return query.data ? (
    <Move jar={query.data} direction={direction} />
  ) : (
    <MissingRecordScreen title={t(`jars.move.${direction}`)} query={query} />
  );
}

function Move({ jar, direction }: { jar: Jar; direction: JarDirection }) {
  const { t } = useTranslation();
  const api = useApi();
  const confirm = useConfirm();
  const { query, balanceCents = 0 } = useAccount();
  // Taking money out starts from what would bring a negative balance back to zero.
  const owed =
    direction === 'out' && balanceCents < 0
      ? ({ minor: Math.min(-balanceCents, jar.balanceCents), currency: 'USD' } as const)
      : null;
  const amount = useStatedAmount(null, owed);
  const once = useOnce(`jar:${jar.id}:${direction}`);

  const move = useWrite(async () => {
    const amountCents = amount.read()?.minor;
    if (!amountCents) return;
    const request = { id: jar.id, amountCents };
    const refusal = jarMoveRefusal(
      { direction, amountCents },
      { status: query.data?.status ?? 'active', balanceCents, jarCents: jar.balanceCents },
    );
    if (refusal && !once.isRetry(request)) refuse(refusal);

    const moved = await (direction === 'in'
      ? once.send(request, (moveId) => api.jars.deposit.call({ ...request, moveId }))
      : confirm(t('jars.takeOutPurpose', { cents: amountCents, name: jar.name }), (confirmation) =>
          once.send(request, (moveId) =>
            api.jars.withdraw.call({ ...request, moveId, confirmation }),
          ),
        ));
    if (moved) router.dismissTo(`/jars/${jar.id}`);
  });

  return (
    <Screen
      title={t(`jars.move.${direction}`)}
      footer={<WriteButton write={move} label={t(`jars.move.${direction}`)} onPress={move.run} />}
    >
      <StatedAmountField
        label={t(`jars.amount.${direction}`, { name: jar.name })}
        hint={t('send.available', {
          cents: direction === 'in' ? Math.max(balanceCents, 0) : jar.balanceCents,
        })}
        amount={amount}
      />
      <Caption>{t(direction === 'in' ? 'jars.about' : 'jars.outText')}</Caption>
    </Screen>
  );
}
