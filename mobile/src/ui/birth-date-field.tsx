import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError, TextField } from './field';
import { useBoundField, type Bound } from './form';
import { useFormat } from './format';
import { Column, Row } from './layout';
import { SelectField } from './select';
import { Heading } from './text';

/** The month is picked by name, because 04/05 is April in Manila and May in Madrid. */
export function BirthDateField<Values extends FieldValues>({ label, ...bound }: Bound<Values>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { ref, value, onChange, error } = useBoundField(bound);
  const [year = '', month = '', day = ''] = value.split('-');
  // An error belongs to the parts that are incomplete. If none is, the date as a whole is wrong.
  const lacks = { month: !month, day: !day, year: year.length < 4 };
  const isComplete = !Object.values(lacks).includes(true);
  const isWrong = (part: keyof typeof lacks) => Boolean(error) && (isComplete || lacks[part]);
  const focusesYear = lacks.year && !lacks.day;
  const change = (part: 'year' | 'month' | 'day') => (text: string) => {
    const next = { year, month, day, [part]: text.replaceAll('-', '') };
    onChange(`${next.year}-${next.month}-${next.day}`);
  };
  const months = Array.from({ length: 12 }, (_, index) => ({
    value: String(index + 1).padStart(2, '0'),
    label: format.monthName(new Date(2000, index, 15)),
  }));

  return (
    <Column gap="close">
      <Heading>{label}</Heading>
      {/* Above the parts, so that scrolling to the error shows all three. */}
      {error && <FieldError>{error}</FieldError>}
      <SelectField
        label={t('onboarding.details.month')}
        options={months}
        error={isWrong('month') ? '' : undefined}
        value={month}
        onChange={change('month')}
      />
      <Row>
        <Column fill>
          <TextField
            ref={focusesYear ? undefined : ref}
            invalid={isWrong('day')}
            label={t('onboarding.details.day')}
            value={day}
            onChangeText={change('day')}
            inputMode="numeric"
          />
        </Column>
        <Column fill>
          <TextField
            ref={focusesYear ? ref : undefined}
            invalid={isWrong('year')}
            label={t('onboarding.details.year')}
            value={year}
            onChangeText={change('year')}
            inputMode="numeric"
          />
        </Column>
      </Row>
    </Column>
  );
}
