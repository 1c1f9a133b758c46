import { createHash } from 'node:crypto';
import type { RecipientDetails, Refusal } from '@family/core';
import { string } from 'yup';
import { GridError, type GridClient } from './client';
import type { FindBankName } from './institutions';
import { objectWithId } from './parse';

const externalAccount = objectWithId.shape({ beneficiaryVerificationStatus: string() });

/** A wallet's account number is its mobile number in national format. */
const philippineNumberOf = ({ mobile, accountNumber }: RecipientDetails) =>
  mobile?.replace('+63', '0') ?? accountNumber ?? '';

export function gridRecipients(grid: GridClient, findBankName: FindBankName) {
  async function destinationOf(recipient: RecipientDetails, signal: AbortSignal) {
    if (recipient.currency === 'EUR') return { iban: recipient.iban };
    if (recipient.currency === 'MXN') return { clabeNumber: recipient.clabe };
    const bankName = await findBankName(recipient, signal);
    return { bankName, accountNumber: philippineNumberOf(recipient) };
  }

  return {
    async findObstacle(recipient: RecipientDetails, signal: AbortSignal): Promise<Refusal | null> {
      if (recipient.currency !== 'PHP') return null;
      if (!(await findBankName(recipient, signal))) return { code: 'institution_unlisted' };
      return /^\d{8,16}$/.test(philippineNumberOf(recipient))
        ? null
        : { code: 'account_number_unpayable' };
    },

    /** Creates the recipient's account at Grid, once for each sender and set of details. */
    async register(customerId: string, recipient: RecipientDetails, signal: AbortSignal) {
      const { currency, name, country } = recipient;
      const accountInfo = {
        accountType: `${currency}_ACCOUNT`,
        ...(await destinationOf(recipient, signal)),
        beneficiary: { beneficiaryType: 'INDIVIDUAL', fullName: name, countryOfResidence: country },
      };
      const platformAccountId = createHash('sha256')
        .update(JSON.stringify([customerId, accountInfo]))
        .digest('hex');
      const body = { customerId, currency, platformAccountId, accountInfo };

      return grid
        .call('POST /customers/external-accounts', externalAccount, { signal, body })
        .catch((error: unknown) => {
          const id = error instanceof GridError && error.status === 409 && error.externalAccountId;
          if (!id) throw error;
          return grid.call(`GET /customers/external-accounts/${id}`, externalAccount, { signal });
        });
    },
  };
}

export type Recipients = ReturnType<typeof gridRecipients>;
