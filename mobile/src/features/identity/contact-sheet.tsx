import { formatPhone, type Contact } from '@family/core';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useMe } from '../../api/me';
import { Sheet } from '../../ui/sheet';
import { SentCode } from '../confirmation/sent-code';

interface ContactSheetProps {
  contact: Contact;
  phone: string;
  /** Called with the next contact that the partner wants confirmed, or null if there is none. */
  onNext: (contact: Contact | null) => void;
  onClose: () => void;
}

export function ContactSheet({ contact, phone, onNext, onClose }: ContactSheetProps) {
  const { t } = useTranslation();
  const { identity } = useApi();
  const address = { email: useMe().email, phone: formatPhone(phone) }[contact];
  const proceed = (awaited: { contact: Contact | null }) => onNext(awaited.contact);
  return (
    <Sheet title={t(`contacts.${contact}.title`)} onClose={onClose}>
      <SentCode
        key={contact}
        onCode={(code) => identity.confirmContact.call({ contact, code }).then(proceed)}
        onResend={() => identity.sendContactCode.call().then(proceed)}
      >
        {t(`contacts.${contact}.sentTo`, { address })}
      </SentCode>
    </Sheet>
  );
}
