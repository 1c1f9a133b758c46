import { widenedTerms, type Member, type MemberTerms, type Spending } from '@family/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useWrite } from '../../api/use-write';
import { Button } from '../../ui/button';
import { useShare } from '../../ui/copy';
import { TextField } from '../../ui/field';
import { CardList } from '../../ui/layout';
import { ToggleRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toasts';
import { useEdits } from '../../ui/use-edits';
import { AskFirstButton } from '../confirmation/ask-first';
import { useConfirm } from '../confirmation/confirmation';
import { useUnsavedChangesGuard } from '../confirmation/use-unsaved-changes-guard';
import { MissingRecordScreen } from '../connection/missing-record-screen';
import { FailureNotice, WriteButton } from '../connection/notices';
import { useMay } from '../membership/use-account';
import { useMembers } from '../membership/use-members';
import { useDescribeLowering, useDescribeTerms } from './describe-terms';
import { MemberCard } from './member-card';
import {
  BlockFields,
  LimitFields,
  PermissionFields,
  SimpleViewRow,
  useTermsDraft,
} from './terms-fields';

export function MemberSettingsScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const members = useMembers();
  const member = members.data?.items.find((each) => each.id === id);
  return useMay('manage') && member?.spending ? (
    <ManageMember member={member} spending={member.spending} />
  ) : (
    <MissingRecordScreen title={t('family.title')} query={members} />
  );
}

function ManageMember({ member, spending }: { member: Member; spending: Spending }) {
  const { t } = useTranslation();
  const { family } = useApi();
  const confirm = useConfirm();
  const draft = useTermsDraft(member.country, spending);
  const {
    values: { nickname, simpleView },
    edits,
    edit,
  } = useEdits({ nickname: member.nickname ?? '', simpleView: spending.simpleView });
  const guard = useUnsavedChangesGuard([draft.edits, edits]);
  const describeTerms = useDescribeTerms();
  const lowering = useDescribeLowering(
    member.name,
    spending,
  )(draft.unlimited ? null : (draft.amount.stated ?? null));

  const save = useWrite(async (terms: MemberTerms) => {
    const change = {
      ...terms,
      nickname,
      simpleView: edits.simpleView,
      id: member.id,
      version: spending.version,
    };
    const widened = widenedTerms(spending, terms);
    const purpose = `${t('family.widenPurpose', { name: member.name })}\n${describeTerms(terms, widened)}`;
    const saved =
      widened.length > 0
        ? await confirm(purpose, (confirmation) =>
            family.setTerms.call({ ...change, confirmation }),
          )
        : await family.narrowTerms.call(change);
    if (!saved) return;
    toast(t('actions.saved'));
    guard.release();
    router.back();
  });

  function submit() {
    const terms = draft.read();
    if (terms) save.run(terms);
  }

  return (
    <Screen
      title={member.name}
      footer={
        <>
          {lowering && <Notice>{lowering}</Notice>}
          <WriteButton write={save} label={t('actions.save')} onPress={submit} />
        </>
      }
    >
      {member.state === 'invited' && (
        <>
          <MemberCard member={member} />
          <Resend member={member} />
        </>
      )}
      <LimitFields draft={draft} />
      {member.role === 'member' && (
        <>
          <PermissionFields draft={draft} />
          <CardList>
            <SimpleViewRow on={simpleView} onChange={(on) => edit({ simpleView: on })} />
            {member.verified && (
              <ToggleRow
                badge={{ icon: 'shield' }}
                title={t('deputy.title')}
                subtitle={t('deputy.text')}
                on={draft.isDeputy}
                onChange={(isDeputy) =>
                  draft.choose({ isDeputy, ...(isDeputy && { visibility: 'everything' }) })
                }
              />
            )}
          </CardList>
          <BlockFields draft={draft} />
          <TextField
            label={t('recipients.nickname')}
            value={nickname}
            onChangeText={(typed) => edit({ nickname: typed })}
            maxLength={40}
            autoCapitalize="words"
          />
          <Remove
            member={member}
            onRemoved={() => {
              guard.release();
              router.dismissTo('/family');
            }}
          />
        </>
      )}
      {guard.question}
    </Screen>
  );
}

function Resend({
  member: { id, invitedEmail, invitationUrl, invitationExpired },
}: {
  member: Member;
}) {
  const share = useShare();
  const { t } = useTranslation();
  const { family } = useApi();
  const confirm = useConfirm();
  const resend = useWrite(async () => {
    if (
      await confirm(`${t('family.resend')}\n${invitedEmail}`, (confirmation) =>
        family.resend.call({ id, confirmation }),
      )
    )
      toast(t('family.invited'));
  });
  return (
    <>
      <Text colour="soft">{t('family.invitedAt', { email: invitedEmail ?? '' })}</Text>
      {invitationUrl && !invitationExpired && (
        <Button
          icon="share"
          label={t('family.shareInvitation')}
          onPress={() =>
            void share(
              t('family.invitationLink'),
              t('family.invitationMessage', { url: invitationUrl, email: invitedEmail ?? '' }),
            )
          }
        />
      )}
      <FailureNotice error={resend.error} />
      <Button
        kind="second"
        icon="mail"
        label={t('family.resend')}
        busy={resend.busy}
        disabled={resend.offline}
        onPress={resend.run}
      />
    </>
  );
}

function Remove({
  member: { id, name, state },
  onRemoved,
}: {
  member: Member;
  onRemoved: () => void;
}) {
  const { t } = useTranslation();
  const { family } = useApi();
  const confirm = useConfirm();
  const words = t(state === 'invited' ? 'family.revoke' : 'family.remove', {
    returnObjects: true,
    name,
  });

  async function act() {
    const done =
      state === 'invited'
        ? await family.revoke.call({ id })
        : await confirm(words.question, (confirmation) => family.remove.call({ id, confirmation }));
    if (done) onRemoved();
  }
  return <AskFirstButton {...words} act={act} />;
}
