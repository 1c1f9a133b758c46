import { decimalsOf } from '@family/core';

const minSendingAmounts = { PHP: 1_78, MXN: 64, EUR: 21_60 };

/** What is sent and what is received. Grid takes its fixed fee first, and its percentage from the rest. */
export function priceOf(
  { lockedCurrencySide, lockedCurrencyAmount: locked },
  from,
  to,
  { minorPerCent, feeCents, feeShare },
) {
  const share = from === to ? 0 : feeShare;
  return lockedCurrencySide === 'SENDING'
    ? [locked, Math.round(locked / minorPerCent[from])]
    : [Math.round(locked / minorPerCent[to] / (1 - share)) + feeCents, locked];
}

export const rateRoutes = ({ now, conditions }) => ({
  'GET /exchange-rates': ({ query }) => {
    const [code, sendingAmount] = [
      query.destinationCurrency,
      Number(query.sendingAmount ?? 100_00),
    ];
    const { feeCents: fixed, feeShare, minorPerCent } = conditions;
    const total = fixed + Math.round((sendingAmount - fixed) * feeShare);
    const rateBy = (destinationPaymentRail) => ({
      sourceCurrency: { code: 'USD' },
      destinationCurrency: { code },
      destinationPaymentRail,
      sendingAmount,
      receivingAmount: Math.round((sendingAmount - total) * minorPerCent[code]),
      exchangeRate: 10 ** (decimalsOf(code) - 2) / minorPerCent[code],
      minSendingAmount: minSendingAmounts[code] ?? 1_00,
      maxSendingAmount: conditions.maxSendingAmount,
      fees: ['SWIFT', 'WIRE'].includes(destinationPaymentRail)
        ? { fixed: 25_00, total: 25_00 }
        : { fixed, total },
      corridorStatus: conditions.corridorStatus,
      updatedAt: now(),
    });
    return [200, { data: [...conditions.paymentRails[code], 'SWIFT'].map(rateBy) }];
  },
});
