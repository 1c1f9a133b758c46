import {
  displayName,
  institutionOf,
  type Member,
  type Recipient,
  type Spending,
} from '@family/core';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useWrite } from '../../api/use-write';
import { CardList } from '../../ui/layout';
import { SelectField } from '../../ui/select';
import { useConfirm } from '../confirmation/confirmation';
import { FailureNotice, WriteToggle } from '../connection/notices';
import { useRecipients } from '../recipients/use-recipients';

const describe = (recipient: Recipient) =>
  [displayName(recipient), institutionOf(recipient)].filter(Boolean).join(' · ');

/** Lets the owner say which of their recipients a member is. Each change is saved at once. */
export function LinkFields({
  member: { id, name, linkedRecipientId },
  spending,
}: {
  member: Member;
  spending: Spending;
}) {
  const { t } = useTranslation();
  const { family } = useApi();
  const confirm = useConfirm();
  const recipients = useRecipients().data?.items ?? [];
  const linked = recipients.find((each) => each.id === linkedRecipientId);

  const saveLink = (recipient: Recipient, maySend: boolean) =>
    confirm(
      t(maySend ? 'link.allowPurpose' : 'link.purpose', { name, recipient: describe(recipient) }),
      (confirmation) => family.link.call({ id, recipientId: recipient.id, maySend, confirmation }),
    );
  const choose = useWrite((recipientId: string) => {
    const chosen = recipients.find((each) => each.id === recipientId);
    return chosen ? saveLink(chosen, false) : family.unlink.call({ id });
  });
  const allow = useWrite(async (on: boolean) => linked && saveLink(linked, on));
  if (recipients.length === 0) return null;

  return (
    <>
      <SelectField
        label={t('link.label')}
        hint={t('link.hint', { name })}
        options={[
          { value: '', label: t('link.nobody') },
          ...recipients.map((each) => ({ value: each.id, label: describe(each) })),
        ]}
        value={linked?.id ?? ''}
        onChange={choose.run}
      />
      <FailureNotice error={choose.error} />
      {linked && (
        <CardList>
          <WriteToggle
            write={allow}
            on={spending.ownRecipientId !== null}
            badge={{ icon: 'wallet' }}
            title={t('link.allow')}
            subtitle={t('link.allowText')}
          />
        </CardList>
      )}
    </>
  );
}
