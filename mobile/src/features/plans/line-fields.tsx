import { describeProblem, displayName, MAX_PLAN_SENDS, type Jar } from '@family/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { fieldProblemsOf } from '../../api/failures';
import { useWrite } from '../../api/use-write';
import { Button, IconButton } from '../../ui/button';
import { FieldError, TextField } from '../../ui/field';
import { CardList, Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { StatedAmountField } from '../../ui/stated-amount-field';
import { Heading } from '../../ui/text';
import { WriteButton } from '../connection/notices';
import { useJars } from '../jars/use-jars';
import { useAccountId, useMay } from '../membership/use-account';
import { useAddRecipient } from '../recipients/add-recipient-screen';
import { RecipientRow } from '../recipients/recipient-row';
import { useRecipients } from '../recipients/use-recipients';
import { MessageField } from '../transfers/message-field';
import type { PlanDraft } from './use-plan-draft';

/** A plan's sends and savings, each with its amount. */
export function LineFields({ draft }: { draft: PlanDraft }) {
  const { t } = useTranslation();
  return (
    <>
      <Heading>{t('plans.who')}</Heading>
      {draft.sends.map(({ recipientId, recipient, amount, message, setMessage, remove }) => (
        <Column key={recipientId} gap="tight">
          <RecipientRow
            recipient={recipient}
            control={<RemoveButton name={displayName(recipient)} onPress={remove} />}
          />
          <StatedAmountField
            label={t('plans.amountFor', { name: displayName(recipient) })}
            amount={amount}
          />
          {message !== undefined && (
            <MessageField currency={recipient.currency} value={message} onChangeText={setMessage} />
          )}
        </Column>
      ))}
      {draft.savings.map(({ jarId, jarName: name, amount, remove }) => (
        <Column key={jarId} gap="tight">
          <ListRow
            badge={{ icon: 'jar' }}
            title={name}
            subtitle={t('jars.one')}
            control={<RemoveButton name={name} onPress={remove} />}
          />
          <StatedAmountField label={t('plans.amountFor', { name })} amount={amount} />
        </Column>
      ))}
      <AddSomeone draft={draft} />
      {useMay('manage') && <AddJar draft={draft} />}
      {draft.lacksLines && <FieldError>{t('problems.nobody')}</FieldError>}
    </>
  );
}

function RemoveButton({ name, onPress }: { name: string; onPress: () => void }) {
  return (
    <IconButton
      icon="close"
      colour="soft"
      label={useTranslation().t('plans.takeOut', { name })}
      onPress={onPress}
    />
  );
}

function AddJar({ draft: { savings, addJar } }: { draft: PlanDraft }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const others = useJars().data?.items.filter(
    ({ id }) => !savings.some(({ jarId }) => jarId === id),
  );
  function add(jar: Jar) {
    setChoosing(false);
    if (!savings.some(({ jarId }) => jarId === jar.id)) addJar(jar);
  }
  return (
    <>
      <Button
        kind="second"
        icon="jar"
        label={t('plans.addJar')}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={t('plans.addJar')} onClose={() => setChoosing(false)}>
          <CardList>
            {others?.map((jar) => (
              <ListRow
                key={jar.id}
                badge={{ icon: 'jar' }}
                title={jar.name}
                onPress={() => add(jar)}
              />
            ))}
          </CardList>
          <NewJar onMade={add} />
        </Sheet>
      )}
    </>
  );
}

function NewJar({ onMade }: { onMade: (jar: Jar) => void }) {
  const { t } = useTranslation();
  const api = useApi();
  const accountId = useAccountId();
  const [name, setName] = useState('');
  const make = useWrite(() => api.jars.create.call({ accountId, name, goal: null }).then(onMade));
  const problem = fieldProblemsOf(make.error).name;
  return (
    <>
      <TextField
        label={t('jars.new')}
        hint={t('jars.nameHint')}
        error={problem && describeProblem(t, problem)}
        value={name}
        onChangeText={setName}
        autoCorrect
      />
      <WriteButton write={make} label={t('jars.saveJar')} onPress={make.run} />
    </>
  );
}
function AddSomeone({ draft: { sends, add } }: { draft: PlanDraft }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const others = useRecipients().data?.items.filter(
    ({ id }) => !sends.some(({ recipientId }) => recipientId === id),
  );
  const addNew = useAddRecipient((recipient) => {
    if (!sends.some(({ recipientId }) => recipientId === recipient.id)) add(recipient);
  });
  const closeAnd = (act: () => void) => () => {
    setChoosing(false);
    act();
  };

  return (
    <>
      {sends.length < MAX_PLAN_SENDS && (
        <Button
          kind="second"
          icon="add"
          label={t('plans.addSomeone')}
          onPress={() => setChoosing(true)}
        />
      )}
      {choosing && (
        <Sheet title={t('plans.addSomeone')} onClose={() => setChoosing(false)}>
          <CardList>
            {others?.map((recipient) => (
              <RecipientRow
                key={recipient.id}
                recipient={recipient}
                onPress={closeAnd(() => add(recipient))}
              />
            ))}
            <ListRow
              badge={{ icon: 'add' }}
              title={t('plans.someoneNew')}
              onPress={closeAnd(addNew)}
            />
          </CardList>
        </Sheet>
      )}
    </>
  );
}
