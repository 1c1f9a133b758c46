import type { Me } from '@family/core';
import { notifyManager } from '@tanstack/react-query';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../api/client';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/use-write';
import { Button } from '../../ui/button';
import { Fact } from '../../ui/facts';
import { deviceTimeZone, useFormat } from '../../ui/format';
import { Card } from '../../ui/layout';
import { Message } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';
import { Caption } from '../../ui/text';
import { AskFirstSheet } from '../confirmation/ask-first';
import { WriteButton } from '../connection/notices';
import { useSignOut } from '../membership/sign-out';
import { useSwitchAccount } from '../membership/use-account';
import { useReturnAfterSignIn } from '../sign-in/progress';

const moveOn = () => router.dismissTo('/');

export function InvitationScreen() {
  const { t } = useTranslation();
  const { api, queryClient } = useClient();
  const { email, invitations, accounts } = useMe();
  const { id: linked } = useLocalSearchParams<{ id?: string }>();
  const returnAfterSignIn = useReturnAfterSignIn();
  const [asking, setAsking] = useState(false);
  const switchTo = useSwitchAccount();
  const signOut = useSignOut(() => linked && returnAfterSignIn(`/invitations/${linked}`));
  const invitation = invitations.find(({ id }) => id === linked) ?? invitations[0];

  // People reuse an accepted invitation's link to open the app. Its id is now the membership's.
  const joined = accounts.find(({ membershipId }) => membershipId === linked)?.id;
  useFocusEffect(
    useCallback(() => {
      if (!joined) return;
      switchTo(joined);
      moveOn();
    }, [joined, switchTo]),
  );

  const answer = useWrite(async (choice: 'accept' | 'decline') => {
    if (!invitation) return;
    await api.family[choice].call({ id: invitation.id, timeZone: deviceTimeZone() });
    if (choice === 'accept') switchTo(invitation.accountId);
    // Refetch the profile first, because it decides which screen comes next.
    queryClient.setQueryData(api.identity.me.queryKey(), await api.identity.me.call());
    // Screens get the new profile one tick later. Before that, Home would redirect back here.
    notifyManager.schedule(moveOn);
  });

  if (joined) return null;
  if (!invitation) {
    return (
      <Screen
        title={t('invitation.title')}
        footer={<Button label={t('actions.continue')} busy={answer.busy} onPress={moveOn} />}
      >
        {!answer.busy && (
          <Message
            icon="mail"
            tone="notice"
            title={t('invitation.none', { email })}
            text={t('invitation.noneText')}
          >
            <Button kind="link" label={t('invitation.otherAddress')} onPress={signOut.run} />
          </Message>
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={t('invitation.title')}
      footer={
        <>
          <WriteButton
            write={answer}
            label={t('invitation.accept')}
            onPress={() => answer.run('accept')}
          />
          <Button
            kind="second"
            label={t('invitation.decline')}
            disabled={answer.offline}
            onPress={() => setAsking(true)}
          />
          {asking && (
            <AskFirstSheet
              label={t('invitation.decline')}
              question={t('invitation.declineQuestion')}
              consequence={t('invitation.declineText')}
              onYes={() => answer.run('decline')}
              onClose={() => setAsking(false)}
            />
          )}
        </>
      }
    >
      <Offer invitation={invitation} />
    </Screen>
  );
}

function Offer({
  invitation: { ownerName, monthlyLimit, canSend },
}: {
  invitation: Me['invitations'][number];
}) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Message
        icon="people"
        title={t('invitation.from', { name: ownerName })}
        text={t('invitation.offer')}
      />
      <Card>
        <Fact
          label={t('terms.limit')}
          value={
            monthlyLimit
              ? format.money(monthlyLimit.minor, monthlyLimit.currency)
              : t('terms.noLimit')
          }
        />
        <Fact
          label={t('invitation.youCan')}
          value={t(canSend ? 'invitation.spendAndSend' : 'invitation.spend')}
        />
      </Card>
      <Caption>{t('invitation.theySee', { name: ownerName })}</Caption>
    </>
  );
}
