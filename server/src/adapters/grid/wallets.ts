import { object } from 'yup';
import type { BankRails } from '../../ports/payments';
import type { GridClient } from './client';
import { webPage } from './parse';
import { saveExternalAccount } from './recipients';

const livenessCheck = object({ verificationLink: webPage() }).required();

const unproved = new Set(['PENDING_OWNERSHIP_VERIFICATION', 'UNVERIFIED']);

/** Saving the sending wallet is the declaration. Grid then decides the deposits that it held for one. */
export const gridWallets = (grid: GridClient): Pick<BankRails, 'declareWallet'> => ({
  async declareWallet({ customerId, address, network, origin, name, country }, signal) {
    const isOthers = origin === 'someone_else';
    const accountInfo = {
      accountType: `${network.toUpperCase()}_WALLET`,
      address,
      ...(origin === 'exchange' && { vaspName: name }),
      ...(isOthers && {
        beneficiary: { beneficiaryType: 'INDIVIDUAL', fullName: name, countryOfResidence: country },
      }),
    };
    const { id, status = '' } = await saveExternalAccount(
      grid,
      {
        customerId,
        currency: 'USDC',
        ownershipType: isOthers ? 'THIRD_PARTY' : 'FIRST_PARTY',
        accountInfo,
      },
      signal,
    );
    if (origin !== 'own_wallet' || !unproved.has(status)) return null;

    const { verificationLink } = await grid.call(
      `POST /customers/external-accounts/${id}/challenge`,
      livenessCheck,
      { signal, body: { method: 'LIVENESS' } },
    );
    return verificationLink;
  },
});
