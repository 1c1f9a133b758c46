import { languageNames, languages, type Language } from '@family/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReader } from '../../ui/reader';
import { OptionSheet } from '../../ui/select';

/** `children` renders the control that opens the picker, given the current language's name. */
export function LanguagePicker({
  children,
}: {
  children: (name: string, open: () => void) => ReactNode;
}) {
  const { t } = useTranslation();
  const { language, chosen, choose } = useReader();
  const [open, setOpen] = useState(false);
  const options = languages.map((value) => ({ value, label: languageNames[value] }));
  return (
    <>
      {children(languageNames[language], () => setOpen(true))}
      {open && (
        <OptionSheet<Language | 'device'>
          title={t('settings.language')}
          options={[...options, { value: 'device', label: t('settings.deviceLanguage') }]}
          value={chosen ?? 'device'}
          onChange={(value) => choose(value === 'device' ? undefined : value)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
