import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Chips } from '../../ui/choices';
import { useFormat } from '../../ui/format';
import { OptionSheet } from '../../ui/select';
import { useAccount } from '../account/use-account';
import { useLatestActivity, type Filter } from './use-activity';

const types = ['card', 'send', 'receive', 'reward', 'fee'] as const;

export function Filters({
  filter,
  onChange,
}: {
  filter: Filter;
  onChange: (filter: Filter) => void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const [choosing, setChoosing] = useState(false);
  const { openedAt } = useAccount();
  const latest = useLatestActivity().data?.items[0]?.occurredAt;
  const months = latest && openedAt ? eachMonthOfInterval({ start: latest, end: openedAt }) : [];

  return (
    <Chips>
      <Chip
        icon="open"
        label={filter.month ? format.month(filter.month) : t('activity.month')}
        on={Boolean(filter.month)}
        onPress={() => setChoosing(true)}
      />
      {types.map((type) => (
        <Chip
          key={type}
          label={t(`activity.types.${type}`)}
          on={filter.type === type}
          onPress={() => onChange({ ...filter, type: filter.type === type ? undefined : type })}
        />
      ))}
      {choosing && (
        <OptionSheet
          title={t('activity.month')}
          options={[
            { value: '', label: t('activity.allMonths') },
            ...months.map((month) => ({ value: month.toISOString(), label: format.month(month) })),
          ]}
          value={filter.month ?? ''}
          onChange={(month) => onChange({ ...filter, month: month || undefined })}
          onClose={() => setChoosing(false)}
        />
      )}
    </Chips>
  );
}
