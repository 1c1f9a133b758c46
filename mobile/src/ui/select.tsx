import { matchesSearch } from '@family/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type BadgeProps } from './badge';
import { Field, SearchField, useFieldStyles, type FieldProps } from './field';
import { Icon } from './icon';
import { CardSlice, Column } from './layout';
import { ListRow } from './list-row';
import { Message } from './placeholders';
import { Sheet } from './sheet';
import { Text } from './text';
import { useEnlarged } from './text-scale';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  badge?: BadgeProps;
  /** Other words that match this option in a search. */
  alsoKnownAs?: string;
}

export interface Choosing<Value> {
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

const MAX_WITHOUT_SEARCH = 12;

export const isOptionFound = (
  { label, detail = '', alsoKnownAs = '' }: Option<string>,
  query: string,
) => [label, detail, alsoKnownAs].some((words) => matchesSearch(words, query));

export function SelectField<Value extends string>({
  label,
  hint,
  error,
  ...choosing
}: FieldProps & Choosing<Value>) {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const enlarged = useEnlarged();
  const [open, setOpen] = useState(false);
  const { label: chosen, badge } =
    choosing.options.find(({ value }) => value === choosing.value) ?? {};
  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${chosen ?? t('actions.choose')}`}
        onPress={() => setOpen(true)}
        style={[styles.box, error !== undefined && styles.invalid]}
      >
        {badge && !enlarged && <Badge size="small" {...badge} />}
        <Column fill>
          <Text kind="input" colour={chosen ? 'text' : 'soft'}>
            {chosen ?? t('actions.choose')}
          </Text>
        </Column>
        <Icon name="open" colour="soft" />
      </Touchable>
      {open && <OptionSheet title={label} onClose={() => setOpen(false)} {...choosing} />}
    </Field>
  );
}

export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
}: Choosing<Value> & { title: string; onClose: () => void }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const found = options.filter((option) => isOptionFound(option, query));
  const search = <SearchField label={t('actions.search')} value={query} onChangeText={setQuery} />;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      pinned={options.length > MAX_WITHOUT_SEARCH ? search : undefined}
      rows={found.map((option, index) => (
        <CardSlice key={option.value} first={index === 0} last={index === found.length - 1}>
          <ListRow
            badge={option.badge}
            title={option.label}
            subtitle={option.detail}
            value={option.value === value && <Icon name="check" colour="brand" />}
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          />
        </CardSlice>
      ))}
    >
      {found.length === 0 && <Message icon="search" title={t('actions.noMatch', { query })} />}
    </Sheet>
  );
}
