import type { Agreement } from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useApi } from '../../api/client';
import { Checkbox } from '../../ui/checkbox';
import { FieldError } from '../../ui/field';
import { useFormat } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { CardList, Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';

export const useAgreements = () => useQuery(useApi().agreements.list.queryOptions());

/** Each agreement, as a link to its own page. */
export function AgreementLinks({ items }: { items: Agreement[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <CardList>
      {items.map(({ id, kind, party, url, acceptedAt }) => (
        <ListRow
          key={id}
          title={t(`agreements.kinds.${kind}`)}
          subtitle={
            acceptedAt ? t('agreements.acceptedOn', { party, day: format.date(acceptedAt) }) : party
          }
          value={<Icon name="external" colour="soft" />}
          onPress={() => void Linking.openURL(url)}
        />
      ))}
    </CardList>
  );
}

const boxes = ['electronic', 'terms', 'card'] as const;
const boxOf = ({ kind }: Agreement) => {
  if (kind === 'electronic_records') return 'electronic';
  return kind === 'card' ? 'card' : 'terms';
};

/**
 * Asks for consent to agreements: one box for electronic records, one for the card, and one for the rest.
 * A box starts unticked, unless all of its agreements were accepted earlier.
 */
export function useConsent(items: Agreement[]) {
  const { t } = useTranslation();
  const api = useApi();
  const [ticked, setTicked] = useState<Partial<Record<(typeof boxes)[number], boolean>>>({});
  const [tried, setTried] = useState(false);
  const groups = boxes.flatMap((box) => {
    const own = items.filter((agreement) => boxOf(agreement) === box);
    return own.length > 0
      ? { box, own, on: ticked[box] ?? own.every(({ acceptedAt }) => acceptedAt) }
      : [];
  });

  return {
    fields: groups.map(({ box, own, on }) => (
      <Column key={box} gap="close">
        <Checkbox
          label={t(`agreements.boxes.${box}`)}
          on={on}
          onChange={(next) => setTicked({ ...ticked, [box]: next })}
        />
        {tried && !on && <FieldError>{t('problems.consent_required')}</FieldError>}
        <AgreementLinks items={own} />
      </Column>
    )),

    /** Records the consent. If a box is not ticked, it shows that and resolves to false. */
    async record(): Promise<boolean> {
      setTried(true);
      if (!groups.every(({ on }) => on)) return false;
      if (items.some(({ acceptedAt }) => !acceptedAt)) await api.agreements.accept.call({ items });
      return true;
    },
  };
}
