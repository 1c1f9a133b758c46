import type { LedgerAccount } from '../platform/tables';

// In entries and balances, a credit is positive and a debit is negative. So a liability or an income
// has a positive balance, and an asset or a cost has a negative one.

interface ChartLine {
  name: string;
  group: 'asset' | 'liability' | 'equity';
  /** Whether each family has its own balance. Other ledger accounts have no row to wait for. */
  perFamily?: true;
}

export const chartOfAccounts: Record<LedgerAccount, ChartLine> = {
  family_cash: { name: "Families' cash", group: 'asset', perFamily: true },
  platform_cash: { name: 'Platform cash', group: 'asset' },
  issuer_cash: { name: 'Cash at the card issuer', group: 'asset' },
  unconverted_deposits: { name: 'Deposits not yet converted', group: 'asset' },

  spendable: { name: 'Spendable balances', group: 'liability', perFamily: true },
  jar: { name: 'Jars', group: 'liability', perFamily: true },
  card_holds: { name: 'Card holds', group: 'liability' },
  payouts_in_flight: { name: 'Payouts in flight', group: 'liability' },
  owed_to_issuer: { name: 'Owed to the card issuer', group: 'liability' },
  owed_to_bank: { name: 'Owed to the bank partner', group: 'liability' },
  owed_to_former_customers: { name: 'Owed to former customers', group: 'liability' },

  capital: { name: 'Capital paid in', group: 'equity' },
  fees: { name: 'Fees', group: 'equity' },
  rewards: { name: 'Rewards', group: 'equity' },
  exchange: { name: 'Exchange differences', group: 'equity' },
  credits_and_losses: { name: 'Credits and losses', group: 'equity' },
};

export const ledgerAccounts = Object.keys(chartOfAccounts).filter(
  (name): name is LedgerAccount => name in chartOfAccounts,
);
