import {
  corridors,
  countryOfDestination,
  institutionsOf,
  isCountry,
  payoutCurrencies,
  payoutTypesOf,
  type Country,
  type Destination,
  type PayoutCurrency,
} from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import type { BadgeProps } from '../../ui/badge';
import { otherCountryNames } from '../../ui/form';
import type { Option } from '../../ui/select';

/** Somewhere that money can be sent: a country in one currency, or a USDC wallet anywhere. */
export interface Place extends Option<string> {
  currency: PayoutCurrency;
  country?: Country;
}

const badgeOf = (flagOf?: Country | 'EU'): BadgeProps => (flagOf ? { flagOf } : { icon: 'wallet' });

/** The currencies that can be sent. Until the server has said which are switched off, that is all of them. */
function useOfferedCurrencies(): PayoutCurrency[] {
  const offered = useQuery(useApi().identity.terms.queryOptions()).data?.corridors;
  return useMemo(
    () => (offered?.length ? offered.map(({ currency }) => currency) : payoutCurrencies),
    [offered],
  );
}

export function useCurrencyOptions(): Option<PayoutCurrency>[] {
  const { t } = useTranslation();
  return useOfferedCurrencies().map((value) => ({
    value,
    label: t(`currencies.${value}.name`),
    badge: badgeOf(value === 'EUR' ? 'EU' : countryOfDestination({ currency: value })),
  }));
}

/** Every place, in the corridor table's order, and within a currency by name. */
export function usePlaces(): Place[] {
  const { t } = useTranslation();
  const currencies = useOfferedCurrencies();
  return useMemo(() => {
    const alphabet = new Intl.Collator();
    return currencies.flatMap((currency): Place[] => {
      const shared = { currency, detail: t(`currencies.${currency}.name`) };
      const countries = corridors[currency].countries.filter(isCountry);
      if (countries.length === 0)
        return [
          { ...shared, value: currency, label: t('recipients.cryptoWallet'), badge: badgeOf() },
        ];
      return countries
        .map((country) => ({
          ...shared,
          country,
          value: `${currency} ${country}`,
          label: t(`countries.${country}`),
          alsoKnownAs: `${currency} ${otherCountryNames[country] ?? ''}`,
          badge: badgeOf(country),
        }))
        .sort((a, b) => alphabet.compare(a.label, b.label));
    });
  }, [t, currencies]);
}

/** The form's values for a place or a payout type that has just been chosen. */
export function blankDestination(
  currency: PayoutCurrency,
  payoutType = payoutTypesOf(currency)[0] ?? 'bank',
): Destination {
  const wallets = institutionsOf(currency).filter((each) => each.payoutType === 'wallet');
  return { currency, payoutType, walletProvider: wallets[0]?.code, documentType: 'CC' };
}
