import { field, taxIdIn } from '@family/core';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/use-write';
import { FormText, useCheckedForm } from '../../ui/form';
import { useConfirm } from '../confirmation/confirmation';
import { Loaded } from '../connection/loaded';
import { WriteButton } from '../connection/notices';
import { useAgreements, useConsent } from '../membership/agreements';
import { useAccountId, useAccountName } from '../membership/use-account';

const withTaxId = field.group({ taxId: taxIdIn('US') });

/** What someone without a card fills in, and the button that orders one. */
export function useCardOrder() {
  const { t } = useTranslation();
  const api = useApi();
  const accountId = useAccountId();
  const confirm = useConfirm();
  const account = useAccountName()(accountId);
  const { cardNeedsTaxId } = useMe();
  const agreements = useAgreements();
  const consent = useConsent(agreements.data?.items.filter(({ kind }) => kind === 'card') ?? []);
  const { control, submit } = useCheckedForm(withTaxId);

  const order = useWrite(async ({ taxId }: { taxId?: string }) => {
    if (await consent.record())
      await confirm(account ? t('card.orderFor', { account }) : t('card.order'), (confirmation) =>
        api.cards.order.call({ accountId, taxId, confirmation }),
      );
  });

  return {
    fields: (
      <>
        {cardNeedsTaxId && (
          <FormText
            control={control}
            name="taxId"
            label={t('onboarding.details.ssn')}
            hint={t('card.taxIdHint')}
            autoComplete="off"
            inputMode="numeric"
          />
        )}
        <Loaded query={agreements}>{() => consent.fields}</Loaded>
      </>
    ),
    button: agreements.data && (
      <WriteButton
        write={order}
        label={t('card.order')}
        onPress={() => (cardNeedsTaxId ? submit(order.run) : order.run({}))}
      />
    ),
  };
}
