import { router } from 'expo-router';
import { atom, useAtom } from 'jotai';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/use-write';
import { Button } from '../../ui/button';
import { Card } from '../../ui/layout';
import { Message } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { toast } from '../../ui/toasts';
import { SentCode } from '../confirmation/sent-code';
import { WriteButton } from '../connection/notices';

/** Kept outside the component, so that the code field is still there after a look at another tab. */
const isSentAtom = atom(false);

/** The texted code that EU rules require before an account can take euros or USDC. */
export function PartnerLogin() {
  const { t } = useTranslation();
  const { challenges } = useApi();
  const [isSent, setIsSent] = useAtom(isSentAtom);
  const sendCode = () => challenges.sendLoginCode.call().then(() => setIsSent(true));
  const start = useWrite(sendCode);

  return (
    <Card>
      <Heading>{t('partnerLogin.title')}</Heading>
      {isSent ? (
        <SentCode
          onCode={(code) =>
            challenges.logIn.call({ code }).then(() => {
              toast(t('challenge.accepted'));
              setIsSent(false);
            })
          }
          onResend={sendCode}
        >
          {t('partnerLogin.sent')}
        </SentCode>
      ) : (
        <>
          <Text colour="soft">{t('partnerLogin.why')}</Text>
          <WriteButton write={start} label={t('partnerLogin.start')} onPress={start.run} />
        </>
      )}
    </Card>
  );
}

export function PartnerLoginScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('challenge.screen')}>
      {useMe().needsPartnerLogin ? (
        <PartnerLogin />
      ) : (
        <Message icon="check" tone="good" title={t('partnerLogin.done')}>
          <Button label={t('verification.goHome')} onPress={() => router.dismissTo('/')} />
        </Message>
      )}
    </Screen>
  );
}
