import { blockableCategories, localCurrencyOf, visibilities, type MemberTerms } from '@family/core';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '../../ui/checkbox';
import { CardList, Column } from '../../ui/layout';
import { ToggleRow } from '../../ui/list-row';
import { SelectField } from '../../ui/select';
import { StatedAmountField, useStatedAmount } from '../../ui/stated-amount-field';
import { Heading } from '../../ui/text';
import { useEdits } from '../../ui/use-edits';

/** The form state for a member's limit and permissions. A new member gets the defaults. */
export function useTermsDraft(country: string | undefined, saved?: MemberTerms) {
  const amount = useStatedAmount(localCurrencyOf(country), saved?.monthlyLimit);
  const {
    values: choices,
    edits,
    edit,
  } = useEdits({
    unlimited: saved?.monthlyLimit === null,
    canSend: saved?.canSend ?? false,
    visibility: saved?.visibility ?? 'balance',
    blockedCategories: saved?.blockedCategories ?? [],
    isDeputy: saved?.isDeputy ?? false,
  });
  return {
    ...choices,
    amount,
    edits: [edits, amount.edits],
    choose: edit,
    read(): MemberTerms | undefined {
      const monthlyLimit = choices.unlimited ? null : amount.read();
      return monthlyLimit === undefined ? undefined : { ...choices, monthlyLimit };
    },
  };
}

type Props = { draft: ReturnType<typeof useTermsDraft> };

export function LimitFields({ draft: { unlimited, amount, choose } }: Props) {
  const { t } = useTranslation();
  const hint = t(amount.currency === 'USD' ? 'terms.limitHint' : 'terms.localLimitHint');
  return (
    <>
      {!unlimited && <StatedAmountField label={t('terms.limit')} hint={hint} amount={amount} />}
      <Checkbox
        label={t('terms.unlimited')}
        on={unlimited}
        onChange={(on) => choose({ unlimited: on })}
      />
    </>
  );
}

export function PermissionFields({ draft: { canSend, visibility, choose } }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <SelectField
        label={t('terms.sees')}
        options={visibilities.map((value) => ({ value, label: t(`terms.visibilities.${value}`) }))}
        value={visibility}
        onChange={(chosen) =>
          choose({ visibility: chosen, ...(chosen !== 'everything' && { isDeputy: false }) })
        }
      />
      <CardList>
        <ToggleRow
          badge={{ icon: 'send' }}
          title={t('terms.canSend')}
          subtitle={t('terms.canSendText')}
          on={canSend}
          onChange={(on) => choose({ canSend: on })}
        />
      </CardList>
    </>
  );
}

export function BlockFields({ draft: { blockedCategories: blocked, choose } }: Props) {
  const { t } = useTranslation();
  return (
    <Column gap="none">
      <Heading>{t('terms.block')}</Heading>
      {blockableCategories.map((kind) => (
        <Checkbox
          key={kind}
          label={t(`terms.blockable.${kind}`)}
          on={blocked.includes(kind)}
          onChange={(on) =>
            choose({
              blockedCategories: on ? [...blocked, kind] : blocked.filter((each) => each !== kind),
            })
          }
        />
      ))}
    </Column>
  );
}

export function SimpleViewRow(toggle: { on: boolean; onChange: (on: boolean) => void }) {
  const { t } = useTranslation();
  return (
    <ToggleRow
      badge={{ icon: 'simple' }}
      title={t('settings.simpleView')}
      subtitle={t('settings.simpleViewText')}
      {...toggle}
    />
  );
}
