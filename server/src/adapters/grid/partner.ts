import type { WebhookSource } from '../../ports/partner-events';
import type { BankRails } from '../../ports/payments';
import type { Rates } from '../../ports/rates';
import type { Verification } from '../../ports/verification';
import { gridAccounts } from './accounts';
import { gridBankDebits } from './bank-debits';
import { gridChallenger } from './challenges';
import { gridChecks } from './checks';
import { gridClient, type GridAccess } from './client';
import { depositCurrencies, gridCurrencies } from './configuration';
import { gridCorridors } from './corridors';
import { gridCustomers } from './customers';
import { gridHistory } from './history';
import { gridIdentity } from './identity';
import { gridInstitutions } from './institutions';
import { gridInternalTransfers } from './internal-transfers';
import { gridMovements } from './movements';
import { gridPayouts } from './payouts';
import { gridReceiving } from './receiving';
import { checkOf, gridRecipients } from './recipients';
import { gridRecords } from './records';
import { gridStatements } from './statements';
import { gridWallets } from './wallets';
import { gridWebhooks } from './webhooks';

export interface GridSettings extends GridAccess {
  /** The public key, in PEM, that verifies Grid's webhook signatures. */
  webhookPublicKey: string;
  /** Our own dollar account, `InternalAccount:…`, with which each family's cash is settled. */
  platformAccountId: string;
  /** Limits the currencies in which customers can be paid. By default, they are all that Grid has enabled. */
  currencies?: readonly string[];

  /** Grid's `bankName`, by our bank code or wallet, where the two names differ too much to be matched. */
  bankNames?: Record<string, string>;
  /** How long rates and the list of institutions are cached. */
  cacheSeconds?: number;
}

/** The Lightspark Grid adapter. All its webhooks come to one URL, and share one reader. */
export function gridPartner(settings: GridSettings): {
  bankRails: BankRails & WebhookSource;
  verification: Verification;
  rates: Rates;
} {
  const {
    platformAccountId,
    currencies = depositCurrencies,
    bankNames = {},
    cacheSeconds = 30,
  } = settings;
  const grid = gridClient(settings);
  const accounts = gridAccounts(grid);
  const movements = gridMovements(grid);
  const { getRate, getCorridor, findCorridorObstacle } = gridCorridors(grid, cacheSeconds);
  const findBankName = gridInstitutions(grid, { bankNames, cacheSeconds });
  const recipients = gridRecipients(grid, findBankName);
  const offeredCurrencies = gridCurrencies(grid, currencies);
  const webhooks = gridWebhooks(settings);

  return {
    bankRails: {
      ...webhooks,
      ...gridCustomers(grid, offeredCurrencies),
      ...gridReceiving({ grid, accounts }, offeredCurrencies),
      ...gridWallets(grid),
      ...gridRecords({ grid, accounts }),
      ...gridChecks({ grid, findBankName, platformAccountId }),
      ...gridPayouts({ accounts, movements, recipients }),
      ...gridInternalTransfers({ accounts, movements }, platformAccountId),
      ...gridBankDebits({ accounts, movements, recipients }, platformAccountId),
      ...gridHistory(grid, platformAccountId),
      ...gridStatements({ grid, accounts }, platformAccountId),
      ...gridChallenger({ grid, movements }),
      getCorridor,
      checkRecipient: (...call) => recipients.register(...call).then(checkOf),
      findObstacle: async (recipient, sourceCents, signal) =>
        (await recipients.findObstacle(recipient, signal)) ??
        findCorridorObstacle(recipient.currency, sourceCents, signal),
    },
    verification: { ...webhooks, ...gridIdentity(grid) },
    rates: { getRate },
  };
}
