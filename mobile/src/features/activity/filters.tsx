import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Chips } from '../../ui/chips';
import { useFormat } from '../../ui/format';
import { OptionSheet, type Option } from '../../ui/select';
import { useAccount, useMay } from '../membership/use-account';
import { useMembers } from '../membership/use-members';
import { useLatestActivity, type Filter } from './use-activity';

const types = ['card', 'send', 'receive', 'reward', 'fee', 'jar'] as const;

export function Filters({
  filter,
  onChange,
}: {
  filter: Filter;
  onChange: (filter: Filter) => void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const openedAt = useAccount().query.data?.createdAt;
  const latest = useLatestActivity().data?.items[0]?.occurredAt;
  const months = latest && openedAt ? eachMonthOfInterval({ start: latest, end: openedAt }) : [];
  const { items = [], former = [] } = useMembers().data ?? {};
  const people = [...items, ...former].flatMap(({ userId, name }) =>
    userId ? [{ value: userId, label: name || t('activity.formerMember') }] : [],
  );

  return (
    <Chips>
      <ChoiceChip
        title={t('activity.month')}
        any={t('activity.allMonths')}
        options={months.map((month) => ({
          value: month.toISOString(),
          label: format.month(month),
        }))}
        value={filter.month}
        onChange={(month) => onChange({ ...filter, month })}
      />
      {useMay('view_all') && people.length > 1 && (
        <ChoiceChip
          title={t('activity.member')}
          any={t('activity.everyone')}
          options={people}
          value={filter.userId}
          onChange={(userId) => onChange({ ...filter, userId })}
        />
      )}
      {types.map((type) => (
        <Chip
          key={type}
          label={t(`activity.types.${type}`)}
          on={filter.type === type}
          onPress={() => onChange({ ...filter, type: filter.type === type ? undefined : type })}
        />
      ))}
    </Chips>
  );
}

interface ChoiceChipProps {
  title: string;
  any: string;
  options: Option<string>[];
  value?: string;
  onChange: (value?: string) => void;
}

function ChoiceChip({ title, any, options, value = '', onChange }: ChoiceChipProps) {
  const [choosing, setChoosing] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <Chip icon="open" label={label} on={value !== ''} onPress={() => setChoosing(true)} />
      {choosing && (
        <OptionSheet
          title={title}
          options={[{ value: '', label: any }, ...options]}
          value={value}
          onChange={(chosen) => onChange(chosen || undefined)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
