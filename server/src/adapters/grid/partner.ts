import type { WebhookSource } from '../../ports/partner-events';
import type { BankRails } from '../../ports/payments';
import type { Rates } from '../../ports/rates';
import type { Verification } from '../../ports/verification';
import { gridAccounts } from './accounts';
import { gridChallenger } from './challenges';
import { gridClient, type GridAccess } from './client';
import { gridCorridors } from './corridors';
import { gridCustomers } from './customers';
import { gridHistory } from './history';
import { gridIdentity } from './identity';
import { gridInstitutions } from './institutions';
import { gridInternalTransfers } from './internal-transfers';
import { gridMovements } from './movements';
import { gridPayouts } from './payouts';
import { gridReceiving } from './receiving';
import { gridRecipients } from './recipients';
import { gridStatements } from './statements';
import { gridWebhooks } from './webhooks';

export interface GridSettings extends GridAccess {
  /** The public key, in PEM, that verifies Grid's webhook signatures. */
  webhookPublicKey: string;
  /** Our own dollar account, `InternalAccount:…`, with which each family's cash is settled. */
  platformAccountId: string;
  /** The currencies in which customers can be paid. Rails in other currencies are not offered. */
  currencies?: readonly string[];
  /** The types of Grid's agreements that people accept at onboarding. */
  agreements?: readonly string[];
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
    currencies = ['USD', 'EUR', 'USDC'],
    agreements = ['LIGHTSPARK_END_USER_TERMS'],
    bankNames = {},
    cacheSeconds = 30,
  } = settings;
  const grid = gridClient(settings);
  const accounts = gridAccounts(grid);
  const movements = gridMovements(grid);
  const { getRate, getPayoutLimits, findCorridorObstacle } = gridCorridors(grid, cacheSeconds);
  const recipients = gridRecipients(grid, gridInstitutions(grid, { bankNames, cacheSeconds }));
  const webhooks = gridWebhooks(settings);

  return {
    bankRails: {
      ...webhooks,
      ...gridCustomers(grid, { currencies, agreements }),
      ...gridReceiving({ grid, accounts }, currencies),
      ...gridPayouts({ accounts, movements, recipients }),
      ...gridInternalTransfers({ accounts, movements }, platformAccountId),
      ...gridHistory(grid, platformAccountId),
      ...gridStatements({ grid, accounts }, platformAccountId),
      ...gridChallenger({ grid, movements }),
      getPayoutLimits,
      findObstacle: async (recipient, sourceCents, signal) =>
        (await recipients.findObstacle(recipient, signal)) ??
        findCorridorObstacle(recipient.currency, sourceCents, signal),
    },
    verification: { ...webhooks, ...gridIdentity(grid) },
    rates: { getRate },
  };
}
