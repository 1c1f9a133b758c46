import { payoutCurrencies } from '@family/core';
import { array, object, string } from 'yup';
import type { BankRails } from '../../ports/payments';
import { answerThat, runChecks, unsettled } from '../findings';
import { internalAccount } from './accounts';
import { listGridAgreements } from './agreements';
import type { GridClient } from './client';
import { readConfiguration } from './configuration';
import { readRails } from './corridors';
import type { FindBankName } from './institutions';

const customers = object({
  data: array(object({ currencies: array(string().required()) })).required(),
}).required();
const accounts = object({ data: array(internalAccount).required() }).required();
const transactions = object({
  data: array(object({ platformTransactionId: string(), status: string() })).required(),
}).required();

interface Setup {
  grid: GridClient;
  findBankName: FindBankName;
  platformAccountId: string;
}

/** Tests our settings and assumptions with calls that change nothing. Long lists are read for one page. */
export const gridChecks = ({
  grid,
  findBankName,
  platformAccountId,
}: Setup): Pick<BankRails, 'checkBank'> => ({
  checkBank(appUrl, timeLimit) {
    const firstPage = (query = {}) => ({ signal: timeLimit(), query: { ...query, limit: '100' } });

    return runChecks({
      async Credentials() {
        const { currencies } = await readConfiguration(grid, timeLimit());
        return answerThat(
          currencies.includes('USD'),
          `Accepted. The platform has ${currencies.join(', ') || 'no currency'}.`,
        );
      },

      async Webhooks() {
        const { webhookEndpoint } = await readConfiguration(grid, timeLimit());
        const ours = `${appUrl}/webhooks/verification`;
        return answerThat(
          webhookEndpoint === ours,
          `They go to ${webhookEndpoint ?? 'no address'}, and we expect them at ${ours}.`,
        );
      },

      async 'Platform account'() {
        const { data } = await grid.call('GET /platform/internal-accounts', accounts, {
          signal: timeLimit(),
          query: { currency: 'USD' },
        });
        const ids = data.map(({ id }) => id);
        return answerThat(
          ids.includes(platformAccountId),
          `The platform's dollar accounts are: ${ids.join(', ') || 'none'}.`,
        );
      },

      async Agreements() {
        const listed = await listGridAgreements(grid, timeLimit());
        const missing = ['electronic_records', 'terms', 'account', 'privacy'].filter(
          (kind) => !listed.some((each) => each.kind === kind),
        );
        return answerThat(
          missing.length === 0,
          `${listed.length} are listed. Missing kinds: ${missing.join(', ') || 'none'}.`,
        );
      },

      async 'Rails and fees'() {
        const corridors = await Promise.all(
          payoutCurrencies.map(async (currency) => ({
            currency,
            rails: await readRails(grid, currency, timeLimit()),
          })),
        );
        const described = corridors.map(
          ({ currency, rails }) =>
            `${currency} by ${rails.map((rail) => `${rail.destinationPaymentRail} at ${rail.fixedCents} cents + ${rail.shareMillionths / 10_000}%`).join(' or ') || 'no rail'}`,
        );
        return answerThat(
          corridors.every(({ rails }) => rails.length > 0),
          `${described.join('; ')}.`,
        );
      },

      async 'GCash and Maya'() {
        const unlisted = [];
        for (const walletProvider of ['gcash', 'maya'] as const)
          if (
            !(await findBankName(
              { currency: 'PHP', payoutType: 'wallet', walletProvider },
              timeLimit(),
            ))
          )
            unlisted.push(walletProvider);
        return answerThat(
          unlisted.length === 0,
          unlisted.length === 0
            ? 'Both are listed.'
            : `Not listed under our names: ${unlisted.join(', ')}. See GRID_BANK_NAMES.`,
        );
      },

      async Currencies() {
        const { data } = await grid.call('GET /customers', customers, firstPage());
        return data.some(({ currencies }) =>
          ['USD', 'EUR', 'USDC'].every((code) => currencies?.includes(code)),
        )
          ? answerThat(true, 'A customer holds dollars, euros and USDC together.')
          : unsettled('No recent customer holds dollars, euros and USDC together.');
      },

      async SPEI() {
        const { data } = await grid.call(
          'GET /customers/internal-accounts',
          accounts,
          firstPage({ currency: 'MXN' }),
        );
        return data.some(({ fundingPaymentInstructions: ways }) =>
          ways.some((way) => way.accountOrWalletInfo.clabeNumber),
        )
          ? answerThat(true, 'A customer has a permanent CLABE.')
          : unsettled('No customer has a permanent CLABE, so the app offers one for each payment.');
      },

      async Settlement() {
        const { data } = await grid.call(
          'GET /transactions',
          transactions,
          firstPage({ accountIdentifier: platformAccountId }),
        );
        return data.some(
          ({ platformTransactionId, status }) =>
            platformTransactionId?.startsWith('settlement:') && status === 'COMPLETED',
        )
          ? answerThat(
              true,
              "A transfer between a customer's account and the platform's has completed.",
            )
          : unsettled('No recent settlement has completed.');
      },
    });
  },
});
