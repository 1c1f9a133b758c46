import { displayName, type Member, type Recipient } from '@family/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useWrite } from '../../api/use-write';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/layout';
import { ToggleRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { SelectField } from '../../ui/select';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toasts';
import { useEdits } from '../../ui/use-edits';
import { useConfirm } from '../confirmation/confirmation';
import { useUnsavedChangesGuard } from '../confirmation/use-unsaved-changes-guard';
import { MissingRecordScreen } from '../connection/missing-record-screen';
import { WriteButton } from '../connection/notices';
import { useMay } from '../membership/use-account';
import { useMembers } from '../membership/use-members';
import { useAddRecipient } from '../recipients/add-recipient-screen';
import { destinationLabelOf } from '../recipients/recipient-row';
import { useRecipients } from '../recipients/use-recipients';

export const isVerifiedRelative = ({ role, verified }: Member) => role === 'member' && verified;

/** Lets the owner say which of their recipients a member is, and whether the member may send there. */
export function LinkScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const members = useMembers();
  const recipients = useRecipients();
  const member = members.data?.items.find((each) => each.id === id);
  if (!useMay('manage') || !member || !isVerifiedRelative(member))
    return <MissingRecordScreen title={t('link.title')} query={members} />;
  return recipients.data ? (
    <LinkForm member={member} recipients={recipients.data.items} />
  ) : (
    <MissingRecordScreen title={t('link.title')} query={recipients} />
  );
}

function LinkForm({
  member: { id, name, linkedRecipientId, spending },
  recipients,
}: {
  member: Member;
  recipients: Recipient[];
}) {
  const { t } = useTranslation();
  const { family } = useApi();
  const confirm = useConfirm();
  const saved = {
    recipientId: linkedRecipientId ?? '',
    maySend: Boolean(spending?.ownRecipientId),
  };
  const {
    values: { recipientId, maySend },
    edit,
  } = useEdits(saved);
  const chosen = recipients.find((each) => each.id === recipientId);
  const isChanged =
    recipientId !== saved.recipientId || (chosen !== undefined && maySend !== saved.maySend);
  const guard = useUnsavedChangesGuard(isChanged);
  // The permission to send is never carried over to another destination.
  const choose = (picked: string) =>
    edit({ recipientId: picked, maySend: saved.maySend && picked === saved.recipientId });
  const addRecipient = useAddRecipient((added) => choose(added.id));
  const describe = (recipient: Recipient) =>
    `${displayName(recipient)} · ${destinationLabelOf(t, recipient)}`;

  const link = (recipient: Recipient) =>
    confirm(
      t(maySend ? 'link.allowPurpose' : 'link.purpose', {
        name,
        recipient: describe(recipient),
      }),
      (confirmation) => family.link.call({ id, recipientId, maySend, confirmation }),
    );
  const save = useWrite(async () => {
    if (!(await (chosen ? link(chosen) : family.unlink.call({ id })))) return;
    toast(t('actions.saved'));
    guard.release();
    router.dismissTo(`/members/${id}`);
  });

  if (recipients.length === 0)
    return (
      <Screen title={t('link.title')}>
        <Text>{t('link.addFirst', { name })}</Text>
        <Button label={t('recipients.add')} onPress={addRecipient} />
      </Screen>
    );

  return (
    <Screen
      title={t('link.title')}
      footer={
        <>
          {saved.maySend && !maySend && <Notice>{t('link.ends', { name })}</Notice>}
          <WriteButton
            write={save}
            label={t('actions.save')}
            disabled={!isChanged}
            onPress={save.run}
          />
        </>
      }
    >
      <SelectField
        label={t('link.label', { name })}
        hint={t('link.hint', { name })}
        options={[
          { value: '', label: t('link.nobody') },
          ...recipients.map((each) => ({ value: each.id, label: describe(each) })),
        ]}
        value={chosen?.id ?? ''}
        onChange={choose}
      />
      {chosen && (
        <CardList>
          <ToggleRow
            on={maySend}
            onChange={(on) => edit({ maySend: on })}
            badge={{ icon: 'wallet' }}
            title={t('link.allow')}
            subtitle={t('link.allowText', { name })}
          />
        </CardList>
      )}
      <Button kind="link" label={t('recipients.add')} onPress={addRecipient} />
      {guard.question}
    </Screen>
  );
}
