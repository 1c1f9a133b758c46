export const notes = {
  note: { label: 'Your private note', add: 'Add a note', hint: 'Only you see this.' },
  payer: {
    label: 'Your name for this payer',
    add: 'Name this payer',
    hint: 'It shows on all of their payments, only to you.',
  },
} as const;

export const year = {
  summaryOf: 'Summary of {{year}}',
  about: 'For taxes and visas',
  sections: {
    income: 'Income',
    otherIn: 'Other money in',
    relatives: 'To relatives',
    otherOut: 'Other money out',
  },
  rest: '{{number}} others',
  added: 'From your own bank',
  credits: 'Credits and corrections',
  ownCard: "The owner's own card",
  fees: 'Fees',
  saved: 'Put in jars',
  whoIsFamily:
    'Members count as relatives, and so do recipients whose purpose is family support. You can change that by editing the recipient.',
  onePage: 'This summary (PDF)',
  incomeFile: 'Every payment received (CSV)',
  supportFile: 'Record of support (PDF)',
  supportIn: 'Record of support, {{year}}',
  supportText:
    'These amounts, in U.S. dollars, were sent from this account to {{name}}, or spent from it with their card. Fees are left out, and refunds are subtracted.',
} as const;

export const yourMoney = {
  title: 'Where your money is',
  holder: {
    title: 'Who holds it',
    text: '{{fundsHolder}} holds the balance and the jars, in an account for the owner. {{providerName}} is not a bank. We keep the records, and compare them with theirs every day.',
  },
  insured: {
    title: 'It is insured',
    text: 'It is on deposit at {{insuredAt}}. If that bank fails, the FDIC insures up to 250,000 dollars for the owner, provided that its conditions are met. This does not cover the failure of {{providerName}} or {{fundsHolder}}.',
  },
  uninsured: {
    title: 'It is not insured',
    text: 'The FDIC does not insure this balance. If {{providerName}} or {{fundsHolder}} failed, you could lose some or all of it.',
  },
  death: {
    title: 'If the owner dies',
    text: "The money belongs to the owner's estate, not to the members. Contact {{estateContact}}. Have the death certificate ready, and the papers that say who acts for the estate.",
  },
} as const;
