import { nextDueDay, planRepeats, plusDays } from '@family/core';
import { useTranslation } from 'react-i18next';
import { today, useFormat } from '../../ui/format';
import { SelectField } from '../../ui/select';
import { StatedAmountField } from '../../ui/stated-amount-field';
import { useMay } from '../membership/use-account';
import type { PlanDraft } from './use-plan-draft';

const daysFrom = (first: string, length: number) =>
  Array.from({ length }, (_, days) => plusDays(first, days));

export function ScheduleFields({ draft: { schedule, setSchedule, above } }: { draft: PlanDraft }) {
  const { t } = useTranslation();
  const format = useFormat();
  const seesDeposits = useMay('view_all');
  const { repeat, startsOn } = schedule;
  const chooseDay = (day: string) => setSchedule({ repeat, startsOn: day });
  // A monthly plan stores its day as a date in this January, which has all 31 days.
  const january = `${today().slice(0, 4)}-01`;

  return (
    <>
      <SelectField
        label={t('plans.when')}
        options={planRepeats
          .filter((value) => seesDeposits || value !== 'payday')
          .map((value) => ({ value, label: t(`plans.repeats.${value}`) }))}
        value={repeat}
        onChange={(chosen) =>
          chosen !== repeat && setSchedule({ repeat: chosen, startsOn: today() })
        }
      />
      {repeat === 'payday' && (
        <StatedAmountField label={t('plans.above')} hint={t('plans.aboveHint')} amount={above} />
      )}
      {(repeat === 'weekly' || repeat === 'every_two_weeks') && (
        <SelectField
          label={t('plans.firstDay')}
          options={daysFrom(today(), repeat === 'weekly' ? 7 : 14).map((value) => ({
            value,
            label: format.weekday(value),
          }))}
          value={nextDueDay(schedule, today()) ?? undefined}
          onChange={chooseDay}
        />
      )}
      {repeat === 'monthly' && (
        <SelectField
          label={t('plans.dayOfMonth')}
          hint={startsOn.slice(8) > '28' ? t('plans.shortMonths') : undefined}
          options={daysFrom(`${january}-01`, 31).map((value, index) => ({
            value,
            label: String(index + 1),
          }))}
          value={january + startsOn.slice(7)}
          onChange={chooseDay}
        />
      )}
    </>
  );
}
