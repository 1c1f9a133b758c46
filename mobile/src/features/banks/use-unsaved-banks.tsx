import { bankLabelOf, destinationKey, type LinkedBank, type Recipient } from '@family/core';
import { useApi } from '../../api/client';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/use-write';
import { ListRow } from '../../ui/list-row';
import { useCacheRecipient } from '../recipients/use-recipients';
import { useBanks } from './use-banks';

/** List rows for the owner's proved banks that are not among `listed`. Choosing one saves it as a recipient. */
export function useUnsavedBanks(listed: Recipient[], onSaved: (recipient: Recipient) => void) {
  const api = useApi();
  const remember = useCacheRecipient();
  const name = useMe().legalName ?? '';
  const banks =
    useBanks().data?.items.filter(
      (bank) =>
        bank.state === 'proved' &&
        !listed.some((each) => destinationKey(each) === destinationKey(bank)),
    ) ?? [];
  const choose = useWrite(async (bank: LinkedBank) => {
    const recipient = await api.recipients.create.call({
      ...bank,
      name,
      nickname: bank.name,
      currency: 'USD',
      payoutType: 'bank',
      purpose: 'self',
    });
    remember(recipient);
    onSaved(recipient);
  });
  const rows = banks.map((bank) => (
    <ListRow
      key={bank.id}
      badge={{ icon: 'bank' }}
      title={bankLabelOf(bank)}
      onPress={() => choose.run(bank)}
    />
  ));
  return { rows, error: choose.error };
}
