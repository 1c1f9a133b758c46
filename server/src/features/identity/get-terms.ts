import { payoutCurrencies, type Terms } from '@family/core';
import { sendFeeCentsOf, type Services } from '../../services';

/** The provider's details and the fee table. Its send fees are the settings that quotes use. */
export const getTerms = ({ settings }: Services): Terms => ({
  providerName: settings.providerName,
  partnerBank: settings.partnerBank,

  supportEmail: settings.supportEmail,
  supportPhone: settings.supportPhone,
  supportPhoneAbroad: settings.supportPhoneAbroad,
  fundsHolder: settings.fundsHolder,
  insuredAt: settings.insuredAt ?? null,
  estateContact: settings.estateContact ?? settings.supportEmail,
  unsupportedCountries: settings.unsupportedCountries,
  corridors: payoutCurrencies
    .filter((currency) => !settings.corridorsOff.includes(currency))
    .map((currency) => ({
      currency,
      feeCents: sendFeeCentsOf(settings, currency),
    })),
  dailyCashCents: settings.dailyCashCents,
  feesCents: {
    monthly: 0,
    perPurchase: 0,
    atmWithdrawal: 0,
    plasticCard: settings.plasticCardFeeCents,
    cashReload: null,
    balanceInquiry: 0,
    customerService: 0,
    inactivity: 0,
    send: settings.sendFeeCents,
  },
});
