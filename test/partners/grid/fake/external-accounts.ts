import { refusal } from './http';

/** As in Grid's sandbox, the last three digits of an account's number can choose what happens. */
export const endingOf = ({ accountInfo: info }) =>
  (info?.accountNumber ?? info?.clabeNumber ?? info?.iban)?.slice(-3);

const nameChecks = {
  102: 'NOT_MATCHED',
  103: 'PARTIAL_MATCH',
  104: 'PENDING',
  106: 'UNSUPPORTED',
  107: 'CHECKED_BY_RECEIVING_FI',
};

export function fakeExternalAccounts({ now, conditions, accounts, open, onWalletChanged }) {
  function external({ minor: _paid, changes: _history, nameCheck, accountInfo, ...account }) {
    if (account.currency === 'USDC') return { ...account, accountInfo };
    const status = nameCheck ?? nameChecks[endingOf({ accountInfo })] ?? 'MATCHED';
    const fullName = accountInfo.beneficiary.fullName.replace(' ', ' D. ').toUpperCase();
    return {
      ...account,
      accountInfo: { ...accountInfo, paymentRails: conditions.paymentRails[account.currency] },
      beneficiaryVerificationStatus: status,
      ...(status === 'PARTIAL_MATCH' && { beneficiaryVerifiedData: { fullName } }),
    };
  }

  return {
    'POST /customers/external-accounts': ({ body }) => {
      const { platformAccountId, currency, accountInfo, ownershipType } = body;
      const known = [...accounts.values()].find(
        (each) => each.platformAccountId === platformAccountId,
      );
      if (known) return refusal(409, 'DUPLICATE_EXTERNAL_ACCOUNT', { externalAccountId: known.id });
      if (
        endingOf(body) === '105' ||
        (accountInfo.bankName && !conditions.banks.includes(accountInfo.bankName))
      )
        return refusal(400, 'INVALID_BANK_ACCOUNT');

      const needsProof = ownershipType === 'FIRST_PARTY' && !accountInfo.vaspName;
      const account = open('ExternalAccount', {
        ...body,
        ...(needsProof && { status: 'PENDING_OWNERSHIP_VERIFICATION' }),
      });
      if (currency === 'USDC') onWalletChanged(account);
      return [201, external(account)];
    },

    'GET /customers/external-accounts/:id': ({ id }) => [200, external(accounts.get(id))],

    'POST /customers/external-accounts/:id/challenge': ({ body: { method } }) => [
      201,
      { method, verificationLink: 'https://grid.example/liveness', expiresAt: now() },
    ],

    'GET /discoveries': ({ query }) => [
      200,
      { data: conditions.banks.map((bankName) => ({ bankName, displayName: bankName, ...query })) },
    ],
  };
}
