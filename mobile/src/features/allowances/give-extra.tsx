import { localCurrencyOf, type Member } from '@family/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useOnce } from '../../api/use-once';
import { useWrite } from '../../api/use-write';
import { Button } from '../../ui/button';
import { useFormat } from '../../ui/format';
import { Sheet } from '../../ui/sheet';
import { StatedAmountField, useStatedAmount } from '../../ui/stated-amount-field';
import { toast } from '../../ui/toasts';
import { useConfirm } from '../confirmation/confirmation';
import { WriteButton } from '../connection/notices';

/** Lets the owner add to a member's limit for this month. */
export function GiveExtraButton({ member: { id, name, country } }: { member: Member }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { limitRequests } = useApi();
  const confirm = useConfirm();
  const [isAsking, setIsAsking] = useState(false);
  const amount = useStatedAmount(localCurrencyOf(country));
  const once = useOnce(`extra:${id}`);

  const give = useWrite(async () => {
    const stated = amount.read();
    if (!stated) return;
    setIsAsking(false);
    const words = { name, amount: format.money(stated.minor, stated.currency) };
    const given = await confirm(t('extra.purpose', words), (confirmation) =>
      once.send(stated, (extraId) =>
        limitRequests.giveExtra.call({ ...stated, id, extraId, confirmation }),
      ),
    );
    if (!given) return;
    amount.setText('');
    toast(t('extra.given', words));
  });

  return (
    <>
      <WriteButton
        write={give}
        kind="second"
        icon="ask"
        label={t('extra.give')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Sheet title={t('extra.give')} onClose={() => setIsAsking(false)}>
          <StatedAmountField
            label={t('extra.amount', { name })}
            hint={t('extra.hint')}
            amount={{ ...amount, problem: amount.text ? amount.problem : undefined }}
          />
          <Button label={t('actions.continue')} disabled={!amount.text} onPress={give.run} />
        </Sheet>
      )}
    </>
  );
}
