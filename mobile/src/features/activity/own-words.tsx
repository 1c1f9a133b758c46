import { cleanText, MAX_NOTE_LENGTH } from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { notPersisted } from '../../api/persisted-cache';
import { useWrite } from '../../api/use-write';
import { TextField } from '../../ui/field';
import type { IconName } from '../../ui/icon';
import { CardList } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { WriteButton } from '../connection/notices';

/** A person's private note on a payment and, for a deposit, their own name for its sender. */
export function OwnWords({ id }: { id: string }) {
  const { t } = useTranslation();
  const { accounts } = useApi();
  const { data } = useQuery(accounts.transaction.queryOptions({ input: { id }, ...notPersisted }));
  if (!data) return null;
  return (
    <CardList>
      {data.type === 'receive' && data.rail !== 'bank_debit' && data.counterparty !== '' && (
        <EditableRow
          icon="person"
          words={t('notes.payer', { returnObjects: true })}
          saved={data.payerName}
          maxLength={40}
          save={(name) => accounts.namePayer.call({ id, name })}
        />
      )}
      <EditableRow
        icon="edit"
        words={t('notes.note', { returnObjects: true })}
        saved={data.note}
        maxLength={MAX_NOTE_LENGTH}
        save={(note) => accounts.setNote.call({ id, note })}
      />
    </CardList>
  );
}

interface EditableRowProps {
  icon: IconName;
  words: Record<'label' | 'add' | 'hint', string>;
  saved: string | null;
  maxLength: number;
  save: (text: string) => Promise<unknown>;
}

function EditableRow({ icon, words, saved, maxLength, save }: EditableRowProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [typed, setTyped] = useState<string>();
  const text = typed ?? saved ?? '';
  const isTooLong = cleanText(text).length > maxLength;
  const write = useWrite(async () => {
    await save(text);
    setIsOpen(false);
    setTyped(undefined);
  });

  return (
    <>
      <ListRow
        badge={{ icon }}
        title={saved ?? words.add}
        subtitle={saved ? words.label : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={words.add} onClose={() => setIsOpen(false)}>
          <TextField
            label={words.label}
            hint={words.hint}
            error={isTooLong ? t('problems.too_long') : undefined}
            value={text}
            onChangeText={setTyped}
            autoCorrect
          />
          <WriteButton
            write={write}
            label={t('actions.save')}
            onPress={() => isTooLong || write.run()}
          />
        </Sheet>
      )}
    </>
  );
}
