import { meaningByCode } from '@family/server';
import { expect, test } from 'vitest';
import { specification } from '../specification';

const { schemas } = specification('grid');

/** Codes that only Grid's cards, agents, wallets, stablecoin issuing, UMA addresses and pulls can give. */
const ofOtherProducts =
  /CARD|STABLECOIN|SPENDING_RULE|UMA|WALLET|CREDENTIAL|INVITATION|PASSKEY|PAYMENT_(DOCUMENT|URL)|_PULL_|OTP_|CERT_CHAIN|PUBKEY|LNURLP|PARSE_|_DATA_KEY|OPEN_BANKING/;
const ofOtherCalls =
  `REQUEST_ID_MISSING INVALID_NONCE DEBIT_AUTHORIZATION_MISMATCH BANK_ACCOUNT_NOT_VALIDATED
  DESTINATION_NOT_ALLOWED TRANSACTION_NOT_PENDING_PLATFORM_APPROVAL TRANSACTION_NOT_CANCELLABLE BENEFICIARY_TRUSTED
  PIN_CHANGE_REQUIRED INVOICE_ALREADY_USED DEPOSIT_NOT_PENDING NOT_SETTLED REFUNDED PAST_NETWORK_WINDOW
  LOOKUP_REQUEST_NOT_FOUND TOKEN_NOT_FOUND BULK_UPLOAD_JOB_NOT_FOUND REFERENCE_NOT_FOUND AUTH_METHOD_NOT_FOUND
  REQUEST_NOT_FOUND SESSION_NOT_FOUND`.split(/\s+/);

test.runIf(schemas)('every error that Grid documents for our calls is in the table', () => {
  const documented = Object.entries(schemas).flatMap(([name, { properties }]) =>
    /^Error\d+$/.test(name) ? properties.code.enum : [],
  );
  expect(documented).toContain('SENDER_NOT_ACCEPTED');
  expect(
    documented.filter(
      (code) => !meaningByCode[code] && !ofOtherProducts.test(code) && !ofOtherCalls.includes(code),
    ),
  ).toEqual([]);
});
