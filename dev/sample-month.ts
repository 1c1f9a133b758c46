import type { PayoutCurrency, RecipientFields, TypedAmount } from '@family/core';
import type { PersonWanted } from './people';
import type { Payment } from './stand-ins/deposits';

// A nurse in Los Angeles has part of her pay sent here. Her mother in Batangas and her brother in
// Madrid have cards, and she sends money to other relatives.

export const sampleEmails = {
  maria: 'maria@example.com',
  nanay: 'nanay@example.com',
  kuya: 'kuya@example.com',
};

export const relativesOf = (accountId: string) =>
  ({
    nanay: {
      email: sampleEmails.nanay,
      memberOf: {
        accountId,
        nickname: 'Nanay',
        monthlyLimit: { minor: 11_280_00, currency: 'PHP' },
        visibility: 'allowance',
        simpleView: true,
      },
    },
    kuya: {
      email: sampleEmails.kuya,
      identity: {
        givenName: 'Jose',
        familyName: 'Santos',
        dob: '1985-06-21',
        country: 'ES',
        address: { line1: 'Calle de Muestra 3', city: 'Madrid', postalCode: '28001' },
        phone: '+34612345678',
        timeZone: 'Europe/Madrid',
      },
      memberOf: { accountId, nickname: 'Kuya', monthlyLimitCents: 400_00, canSend: true },
    },
  }) satisfies Record<string, PersonWanted>;

const nanay = {
  name: 'Luzviminda Santos',
  nickname: 'Nanay',
  currency: 'PHP',
  payoutType: 'wallet',
  walletProvider: 'gcash',
  mobile: '0917 555 4567',
} as const;
const tia = {
  name: 'Guadalupe Reyes Muñoz',
  nickname: 'Tía Lupe',
  currency: 'MXN',
  payoutType: 'bank',
  clabe: '012180000000048213',
} as const;
const kuya = {
  name: 'Jose Santos',
  nickname: 'Kuya',
  currency: 'EUR',
  payoutType: 'bank',
  iban: 'ES8999990001410000007310',
} as const;
const nino = {
  name: 'Niño Peña',
  currency: 'PHP',
  payoutType: 'bank',
  bankCode: 'BOPIPHMMXXX',
  accountNumber: '0000552086',
} as const;

export const mariasBank = {
  name: 'Harbor Credit Union',
  routingNumber: '990000039',
  accountNumber: '000482913',
  accountType: 'checking',
} as const;

export const landlord = {
  name: 'Walter Okafor',
  nickname: 'Landlord',
  currency: 'USD',
  payoutType: 'bank',
  purpose: 'bills',
  routingNumber: '990000042',
  accountNumber: '771204586',
  accountType: 'checking',
} as const;

export type Happening = { day: number; hour: number } & (
  | { paid: Payment }
  | { to: RecipientFields; sends: TypedAmount }
  | { by: keyof typeof sampleEmails; at: string; minor: number; currency: PayoutCurrency }
);

export const sampleMerchantCodes: Record<string, string> = {
  'Lipa Supermarket': '5411',
  'Mercado de la Paz': '5499',
  'Corner Market': '5331',
  'Echo Park Grocery': '5411',
  'Metro de Madrid': '4111',
};

const payroll: Payment = { rail: 'ach', amountMinor: 740_00, sender: 'Harbor Clinic Payroll' };

// prettier-ignore
export const happeningsIn = (month: number): Happening[] => [
  { day: 1, hour: 14, paid: payroll },
  { day: 2, hour: 19, to: nanay, sends: { targetMinor: 10_000_00 } },
  { day: 3, hour: 2, by: 'nanay', at: 'Lipa Supermarket', minor: 6_610_00, currency: 'PHP' },
  { day: 4, hour: 12, to: tia, sends: { targetMinor: 3_000_00 } },
  { day: 5, hour: 9, by: 'kuya', at: 'Mercado de la Paz', minor: 77_78, currency: 'EUR' },
  { day: 6, hour: 1, by: 'nanay', at: 'Corner Market', minor: 1_850_00, currency: 'PHP' },
  { day: 9, hour: 10, paid: { rail: 'sepa', amountMinor: 100_00 + 35_00 * (month % 4), sender: 'Clínica del Mar', memo: 'Translation work' } },
  { day: 12, hour: 17, by: 'maria', at: 'Echo Park Grocery', minor: 54_12 + 3_07 * month, currency: 'USD' },
  { day: 15, hour: 14, paid: payroll },
  { day: 16, hour: 20, to: nanay, sends: { targetMinor: 6_500_00 + 500_00 * (month % 3) } },
  { day: 19, hour: 8, by: 'kuya', at: 'Metro de Madrid', minor: 32_70, currency: 'EUR' },
  month % 2
    ? { day: 21, hour: 18, to: nino, sends: { targetMinor: 8_750_00 } }
    : { day: 22, hour: 9, to: kuya, sends: { sourceCents: 120_00 } },
  month % 2
    ? { day: 26, hour: 14, paid: { rail: 'usdc', amountMinor: 85_250_000, sender: '0x7a3f…c91e' } }
    : { day: 27, hour: 11, paid: { rail: 'spei', amountMinor: 1_200_00, sender: 'Panadería Muñoz' } },
];
