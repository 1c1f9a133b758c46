import { colombianBanks, colombianWallets } from '../institutions/colombian-banks';
import { guatemalanBanks } from '../institutions/guatemalan-banks';
import { philippineBanks } from '../institutions/philippine-banks';
import { philippineWallets } from '../institutions/philippine-wallets';
import { euroCountries, sepaCountries } from '../institutions/sepa-countries';
import { usdcNetworks } from '../institutions/usdc-networks';
import { vietnameseBanks } from '../institutions/vietnamese-banks';
import { purposes, type Purpose } from '../rules/purpose';
import * as field from './fields';
import type { PayoutRail } from './rails';

export const payoutTypes = ['wallet', 'bank'] as const;
export type PayoutType = (typeof payoutTypes)[number];

export interface PayoutMethod {
  /** In the order that the form asks for them. All are required. */
  fields: Partial<Record<field.DestinationField, field.FieldRule>>;
  rail: PayoutRail;
  /** Used instead if the bank takes no instant payments, or the amount is above `instantUpToMinor`. */
  slowRail?: PayoutRail;
  instantUpToMinor?: number;
  maxMinor?: number;
  /** The most that such an account usually takes in a month. Above it, we warn. */
  monthlyCeilingMinor?: number;
}

/** A way to send. Its decimal places are ISO 4217's, which `decimalsOf` gives. */
interface Corridor {
  /** Shown before an amount. Without one, the currency's code follows the amount. */
  sign?: string;
  /** A pattern for what people write beside an amount, in capitals, apart from the currency's code. */
  writtenAs: string;
  /** How people there group digits. We accept that whatever the device's region is. */
  grouping?: 'dots' | 'lakhs';
  /** Where the recipient's account can be. */
  countries: readonly string[];
  /** Where members see their allowance in this currency, if that differs from `countries`. */
  spentIn?: readonly string[];
  /** The time zone of arrival dates and monthly ceilings. */
  timeZone: string;
  /** The smallest send. The partner's minimum can be higher. */
  minMinor: number;
  /** How many characters of a message reach the recipient's statement. */
  messageLength: number;
  /** True if that statement does not say who paid. A send without a message then carries the sender's name. */
  hidesSender?: boolean;
  refusedPurposes?: readonly Purpose[];
  methods: Partial<Record<PayoutType, PayoutMethod>>;
}

const accountType = { choices: field.bankAccountTypes };

const rows = {
  PHP: {
    sign: '₱',
    writtenAs: 'PESOS?|₱|P',
    countries: ['PH'],
    timeZone: 'Asia/Manila',
    minMinor: 20_00,
    messageLength: 18,
    refusedPurposes: ['donation'],
    methods: {
      wallet: {
        fields: {
          walletProvider: { institutions: philippineWallets },
          mobile: field.mobile('PH', '+63', 'mobile_invalid'),
        },
        rail: 'instapay',
        slowRail: 'pesonet',
        instantUpToMinor: 50_000_00,
        monthlyCeilingMinor: 100_000_00,
      },
      bank: {
        fields: {
          bankCode: { institutions: philippineBanks },
          accountNumber: field.accountNumber(),
        },
        rail: 'instapay',
        slowRail: 'pesonet',
        instantUpToMinor: 50_000_00,
      },
    },
  },
  MXN: {
    sign: 'MX$',
    writtenAs: 'ME?X\\$|PESOS?|\\$',
    countries: ['MX'],
    timeZone: 'America/Mexico_City',
    minMinor: 11_00,
    messageLength: 40,
    hidesSender: true,
    methods: { bank: { fields: { clabe: field.clabe }, rail: 'spei' } },
  },
  USD: {
    sign: '$',
    writtenAs: 'US\\$|DOLLARS?|\\$',
    countries: ['US'],
    spentIn: [],
    timeZone: 'America/New_York',
    minMinor: 1_00,
    messageLength: 80,
    methods: {
      bank: {
        fields: {
          routingNumber: field.routingNumber,
          accountNumber: field.usAccountNumber,
          accountType,
        },
        rail: 'us_instant',
        slowRail: 'ach',
      },
    },
  },
  INR: {
    sign: '₹',
    writtenAs: '₹|RUPEES?|RS\\.?|/-',
    grouping: 'lakhs',
    countries: ['IN'],
    timeZone: 'Asia/Kolkata',
    minMinor: 200_00,
    messageLength: 18,
    refusedPurposes: ['education', 'medical', 'tax', 'loan', 'donation'],
    methods: {
      wallet: { fields: { upiId: field.upiId }, rail: 'upi', maxMinor: 200_000_00 },
      bank: {
        fields: {
          ifsc: field.ifsc,
          accountNumber: field.accountNumber(/^\d{9,18}$/, 'indian_account_invalid'),
        },
        rail: 'neft',
        maxMinor: 1_500_000_00,
      },
    },
  },
  GTQ: {
    sign: 'Q',
    writtenAs: 'QUETZAL(ES|S)?|Q\\.?',
    countries: ['GT'],
    timeZone: 'America/Guatemala',
    minMinor: 50_00,
    messageLength: 16,
    methods: {
      bank: {
        fields: {
          bankCode: { institutions: guatemalanBanks },
          accountNumber: field.accountNumber(),
          accountType,
          mobile: field.mobile('GT', '+502'),
        },
        rail: 'bank_transfer',
        maxMinor: 56_600_00,
      },
    },
  },
  COP: {
    sign: 'COL$',
    writtenAs: 'COL\\$|PESOS?|\\$',
    grouping: 'dots',
    countries: ['CO'],
    timeZone: 'America/Bogota',
    minMinor: 10_000_00,
    messageLength: 16,
    methods: {
      wallet: {
        fields: {
          walletProvider: { institutions: colombianWallets },
          mobile: field.mobile('CO', '+57'),
        },
        rail: 'mobile_money',
        maxMinor: 50_000_000_00,
      },
      bank: {
        fields: {
          bankCode: { institutions: colombianBanks },
          accountNumber: field.accountNumber(),
          accountType,
          documentType: { choices: field.colombianDocuments },
          documentNumber: field.documentNumber,
        },
        rail: 'bank_transfer',
        maxMinor: 50_000_000_00,
      },
    },
  },
  VND: {
    sign: '₫',
    writtenAs: '₫|VNĐ|ĐỒNG|DONG|Đ',
    grouping: 'dots',
    countries: ['VN'],
    timeZone: 'Asia/Ho_Chi_Minh',
    minMinor: 10_000,
    messageLength: 18,
    refusedPurposes: ['donation'],
    methods: {
      bank: {
        fields: {
          bankCode: { institutions: vietnameseBanks },
          accountNumber: field.accountNumber(),
        },
        rail: 'bank_transfer',
        maxMinor: 499_999_999,
      },
    },
  },
  GBP: {
    sign: '£',
    writtenAs: '£|POUNDS?',
    countries: ['GB'],
    timeZone: 'Europe/London',
    minMinor: 1_00,
    messageLength: 18,
    refusedPurposes: ['donation'],
    methods: {
      bank: {
        fields: {
          sortCode: field.sortCode,
          accountNumber: field.accountNumber(/^\d{8}$/, 'eight_digits'),
        },
        rail: 'faster_payments',
        maxMinor: 1_000_000_00,
      },
    },
  },
  USDC: {
    writtenAs: '\\$',
    countries: [],
    timeZone: 'UTC',
    minMinor: 10_000,
    messageLength: 0,
    methods: {
      wallet: {
        fields: { network: { institutions: usdcNetworks }, walletAddress: field.walletAddress },
        rail: 'usdc',
      },
    },
  },
  EUR: {
    sign: '€',
    writtenAs: 'EUROS?|€',
    countries: [...sepaCountries],
    spentIn: euroCountries,
    timeZone: 'Europe/Brussels',
    minMinor: 50,
    messageLength: 15,
    hidesSender: true,
    methods: { bank: { fields: { iban: field.iban }, rail: 'sepa', slowRail: 'sepa_standard' } },
  },
} satisfies Record<string, Corridor>;

export type PayoutCurrency = keyof typeof rows;

export const corridors: Record<PayoutCurrency, Corridor> = rows;

export const isPayoutCurrency = (code: unknown): code is PayoutCurrency =>
  typeof code === 'string' && Object.hasOwn(rows, code);

/** A newer server can name a currency that this app lacks. It has no ways to send, but its amounts can be shown. */
export const corridorOf = (currency: string): Corridor =>
  isPayoutCurrency(currency)
    ? corridors[currency]
    : {
        writtenAs: currency,
        countries: [],
        timeZone: 'UTC',
        minMinor: 0,
        messageLength: 0,
        methods: {},
      };

export const payoutCurrencies = Object.keys(rows).filter(isPayoutCurrency);

export const payoutTypesOf = (currency: PayoutCurrency) =>
  payoutTypes.filter((type) => corridorOf(currency).methods[type]);

export const purposesFor = (currency: PayoutCurrency) =>
  purposes.filter((purpose) => !corridorOf(currency).refusedPurposes?.includes(purpose));

/** The currency in which a member in this country sees their allowance, if it is not dollars. */
export const localCurrencyOf = (country: string | null | undefined): PayoutCurrency | null =>
  payoutCurrencies.find((currency) => {
    const { countries, spentIn = countries } = corridors[currency];
    return spentIn.includes(country ?? '');
  }) ?? null;

/** The rules for transfers abroad do not apply to dollars sent to a U.S. bank. */
export const isDomestic = (currency: string) => currency === 'USD';
