import { createHash, randomInt, randomUUID } from 'node:crypto';
import { withCheckDigit, type ReceivingRail } from '@family/core';
import type { BankRails, DepositEvent, IssuedDetails } from '@family/server';
import { addMinutes } from 'date-fns';
import { composeIBAN } from 'ibantools';
import { sql } from 'kysely';
import { misbehave } from './behaviour';
import { loginPurposeOf } from './challenges';
import { wasCodeGiven } from './codes';
import { customerById } from './customers';
import { changeDeposit, dollarsFor } from './deposits';
import type { Surroundings } from './surroundings';

const PAYMENT_MINUTES = 5;

export const receivingCalls = (
  outside: Surroundings,
): Pick<BankRails, 'issueDetails' | 'issueDetailsForPayment' | 'declareWallet'> => ({
  async issueDetails(rail, customerId, signal) {
    await misbehave(outside.behaviour.details, signal);
    if (rail === 'spei' && outside.behaviour.details === 'per_payment') return 'per_payment';
    const needsLogin =
      (rail === 'sepa' || rail === 'usdc') && (await customerById(outside, customerId)).inEu;
    if (needsLogin && !(await wasCodeGiven(outside, loginPurposeOf(customerId))))
      return 'needs_login';
    return sampleDetails(rail, customerId);
  },

  async issueDetailsForPayment({ minor }, signal) {
    await misbehave(outside.behaviour.details, signal);
    return {
      details: { ...sampleDetails('spei', randomUUID()), reference: String(randomInt(1e6, 1e7)) },
      cents: dollarsFor(minor, 'MXN'),
      expiresAt: addMinutes(outside.clock.now(), PAYMENT_MINUTES),
    };
  },

  // Any declaration releases the customer's deposits from that wallet.
  async declareWallet({ customerId, address }, signal) {
    await misbehave(outside.behaviour.details, signal);
    const wanted: Partial<DepositEvent> = { customerId, sender: address, state: 'held' };
    const held = await outside.store
      .selectFrom('outside.deposits')
      .select('id')
      .where(sql<boolean>`event::jsonb @> ${wanted}`)
      .execute();
    for (const { id } of held) await changeDeposit(outside, id, 'completed');
    return null;
  },
});

/** Well formed, the same each time for one customer, and at banks that do not exist. */
function sampleDetails(rail: ReceivingRail, customerId: string): IssuedDetails {
  const hex = createHash('sha256').update(customerId).digest('hex');
  const digits = (count: number) => String(BigInt(`0x${hex}`)).slice(-count);
  const details: Record<ReceivingRail, IssuedDetails> = {
    ach_wire: {
      accountNumber: digits(12),
      routingNumber: '990000013',
      accountType: 'checking',
      bankName: 'Sample Partner Bank',
      bankAddress: '100 Sample Street, Kansas City, MO 64108',
    },
    sepa: {
      iban: composeIBAN({ countryCode: 'DE', bban: `99999999${digits(10)}` }),
      bic: 'SMPLDEB0XXX',
      reference: `FAM${hex.slice(0, 7).toUpperCase()}`,
      bankName: 'Sample Bank Europe',
      bankAddress: 'Musterstraße 1, 10115 Berlin, Germany',
    },
    spei: { clabe: withCheckDigit(`999180${digits(11)}`), bankName: 'Banco de Muestra' },
    usdc: { walletAddress: `0x${hex.slice(0, 40)}`, network: 'Base' },
  };
  return details[rail];
}
