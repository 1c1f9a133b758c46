import { createHash } from 'node:crypto';
import { withClabeCheckDigit, type ReceivingRail } from '@family/core';
import type { IssuedDetails } from '@family/server';
import { composeIBAN } from 'ibantools';

/** Well formed, the same each time for one customer, and at banks that do not exist. */
export function sampleDetails(rail: ReceivingRail, customerId: string): IssuedDetails {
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
    spei: { clabe: withClabeCheckDigit(`999180${digits(11)}`), bankName: 'Banco de Muestra' },
    usdc: { walletAddress: `0x${hex.slice(0, 40)}`, network: 'Base' },
  };
  return details[rail];
}
