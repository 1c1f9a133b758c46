import { describeProblem, formatFigure, parseAmount, plusMonths, type Jar } from '@family/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../api/client';
import { fieldProblemsOf } from '../../api/failures';
import { useWrite } from '../../api/use-write';
import { AmountField } from '../../ui/amount-field';
import { TextField } from '../../ui/field';
import { today, useFormat } from '../../ui/format';
import { Screen } from '../../ui/screen';
import { SelectField } from '../../ui/select';
import { Caption } from '../../ui/text';
import { useEdits } from '../../ui/use-edits';
import { AskFirstButton } from '../confirmation/ask-first';
import { useUnsavedChangesGuard } from '../confirmation/use-unsaved-changes-guard';
import { MissingRecordScreen } from '../connection/missing-record-screen';
import { WriteButton } from '../connection/notices';
import { useAccountId } from '../membership/use-account';
import { useCurrencyOptions } from '../recipients/places';
import { useLinkedJar } from './use-jars';

export const NewJarScreen = () => <JarForm />;

export function EditJarScreen() {
  const { t } = useTranslation();
  const query = useLinkedJar();
  return query.data ? (
    <JarForm jar={query.data} />
  ) : (
    <MissingRecordScreen title={t('jars.edit')} query={query} />
  );
}

const MONTHS_OFFERED = 60;

function JarForm({ jar }: { jar?: Jar }) {
  const { t } = useTranslation();
  const { api, queryClient } = useClient();
  const format = useFormat();
  const { locale } = format;
  const accountId = useAccountId();
  const { values, edits, edit } = useEdits({
    name: jar?.name ?? '',
    // The amount and its currency change together, so that another device cannot turn pesos into dollars.
    goal: {
      currency: jar?.goal?.currency ?? 'USD',
      text: jar?.goal ? formatFigure(jar.goal.minor, { ...jar.goal, locale }) : '',
    },
    goalOn: jar?.goalOn ?? '',
  });
  const { name, goal, goalOn } = values;
  const guard = useUnsavedChangesGuard(edits);
  const parsed = parseAmount(goal.text, { locale, currency: goal.currency });
  const problem = parsed.ok || parsed.reason === 'empty' ? undefined : parsed.reason;
  const stated =
    parsed.ok && parsed.minor > 0 ? { minor: parsed.minor, currency: goal.currency } : null;

  const save = useWrite(async () => {
    if (problem) return;
    const fields = { name, goal: stated, goalOn };
    const { id } = await (jar
      ? api.jars.edit.call({ ...fields, id: jar.id, version: jar.version })
      : api.jars.create.call({ ...fields, accountId }));
    await queryClient.refetchQueries({ queryKey: api.jars.list.key() });
    guard.release();
    router.dismissTo(`/jars/${id}`);
  });
  const nameProblem = fieldProblemsOf(save.error).name;

  async function remove(id: string) {
    await api.jars.remove.call({ id });
    guard.release();
    router.dismissTo('/jars');
  }

  const months = Array.from(
    { length: MONTHS_OFFERED },
    (_, index) => `${plusMonths(today().slice(0, 7), index + 1)}-01`,
  );
  const days = [...new Set(['', goalOn, ...months])].sort();

  return (
    <Screen
      title={t(jar ? 'jars.edit' : 'jars.new')}
      footer={<WriteButton write={save} label={t('jars.saveJar')} onPress={save.run} />}
    >
      <TextField
        label={t('jars.name')}
        hint={t('jars.nameHint')}
        error={nameProblem && describeProblem(t, nameProblem)}
        value={name}
        onChangeText={(typed) => edit({ name: typed })}
        autoCorrect
      />
      <AmountField
        label={t('jars.goal')}
        currency={goal.currency}
        value={goal.text}
        problem={problem}
        onChangeText={(text) => edit({ goal: { ...goal, text } })}
      />
      <SelectField
        label={t('terms.currency')}
        options={useCurrencyOptions()}
        value={goal.currency}
        onChange={(currency) => edit({ goal: { ...goal, currency } })}
      />
      {stated && (
        <SelectField
          label={t('jars.by')}
          options={days.map((value) => ({
            value,
            label: value ? format.calendarMonth(value) : t('jars.noDate'),
          }))}
          value={goalOn}
          onChange={(day) => edit({ goalOn: day })}
        />
      )}
      {jar?.balanceCents === 0 && (
        <AskFirstButton
          icon="delete"
          label={t('jars.delete')}
          question={t('recipients.deleteQuestion', { name: jar.name })}
          consequence={t('jars.deleteText')}
          act={() => remove(jar.id)}
        />
      )}
      {jar && jar.balanceCents > 0 && <Caption>{t('refusals.jar_not_empty')}</Caption>}
      {guard.question}
    </Screen>
  );
}
