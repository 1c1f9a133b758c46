import { formatPhone, type Contact } from '@family/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/use-write';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { SentCode } from '../confirmation/sent-code';
import { FailureNotice } from '../connection/notices';

interface ContactSheetProps {
  contact: Contact;
  /** Null on a device that may not see it. */
  phone: string | null;
  /** Called with the next contact that the partner wants confirmed, or null if there is none. */
  onNext: (contact: Contact | null) => void;
  onClose: () => void;
}

export function ContactSheet({ contact, phone, onNext, onClose }: ContactSheetProps) {
  const { t } = useTranslation();
  const { identity } = useApi();
  const address = { email: useMe().email, phone: phone && formatPhone(phone) }[contact];
  const proceed = (awaited: { contact: Contact | null }) => onNext(awaited.contact);
  return (
    <Sheet title={t(`contacts.${contact}.title`)} onClose={onClose}>
      <SentCode
        key={contact}
        onCode={(code) => identity.confirmContact.call({ contact, code }).then(proceed)}
        onResend={() => identity.sendContactCode.call().then(proceed)}
      >
        {address ? t(`contacts.${contact}.sentTo`, { address }) : t('partnerLogin.sent')}
      </SentCode>
    </Sheet>
  );
}

/** Asks someone in the EU to confirm a changed email address or phone number. */
export function UnconfirmedContactNotice() {
  const { t } = useTranslation();
  const { identity } = useApi();
  const { unconfirmedContact, phone } = useMe();
  const [contact, setContact] = useState<Contact | null>(null);
  const ask = useWrite(async () => setContact((await identity.sendContactCode.call()).contact));
  if (!unconfirmedContact) return null;

  return (
    <>
      <Notice
        icon="shield"
        title={t(`contacts.${unconfirmedContact}.title`)}
        action={{ label: t('contacts.sendCode'), busy: ask.busy, onPress: ask.run }}
      >
        {t('contacts.changed')}
      </Notice>
      <FailureNotice error={ask.error} />
      {contact && (
        <ContactSheet
          contact={contact}
          phone={phone}
          onNext={setContact}
          onClose={() => setContact(null)}
        />
      )}
    </>
  );
}
