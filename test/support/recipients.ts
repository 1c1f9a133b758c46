export const bdo = {
  name: 'Niño Peña',
  currency: 'PHP',
  payoutType: 'bank',
  bankCode: 'BNORPHMMXXX',
  accountNumber: '0000552086',
};

export const bbva = {
  name: 'Guadalupe Reyes',
  currency: 'MXN',
  payoutType: 'bank',
  clabe: '012180000000048213',
};

export const spanishBank = {
  name: 'Jose Santos',
  currency: 'EUR',
  payoutType: 'bank',
  iban: 'ES8999990001410000007310',
};
