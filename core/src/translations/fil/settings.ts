export const settings = {
  title: 'Settings',
  security: 'Seguridad',
  biometrics: 'Mukha o fingerprint',
  biometricsText: 'Mag-confirm gamit ang biometrics sa halip na PIN',
  noBiometrics: 'Wala nito sa device na ito, kaya PIN ang pang-confirm mo',
  biometricsPurpose: 'I-on ang mukha o fingerprint',
  simpleView: 'Simpleng view',
  simpleViewText: 'Isang malaking numero at tatlong button',
  profile: 'Profile',
  language: 'Wika',
  deviceLanguage: 'Kapareho ng device',
  profileText: 'Ayon sa ID mo ang pangalan at address mo. Para baguhin, kontakin ang support.',
  changeEmail: 'Palitan ang email',
  newEmail: 'Bagong email',
  newEmailHint: 'Magpapadala kami roon ng code para masigurong sa iyo ito.',
  emailChanged: 'Napalitan ang email',
  notifications: 'Mga abiso',
  fees: 'Listahan ng fee',
  disclosures: 'Mga dapat malaman',
  signOut: 'Mag-sign out',
};

export const disclosures = {
  notABank: {
    title: 'Hindi kami bangko',
    text: 'Ang {{providerName}} ay technology company, hindi bangko. Maaaring may mga fee.',
  },
  card: {
    title: 'Ang card mo',
    text: 'Ang prepaid debit card ay ini-issue ng partner naming bangko, ang {{partnerBank}}.',
  },
  data: {
    title: 'Ang kinokolekta namin',
    text: 'Personal na data: pangalan, petsa ng kapanganakan, address at email mo. Data sa pera: balance, mga transaksyon at mga recipient mo. Data ng device: pangalan ng bawat naka-sign in na device, at kung saan ipapadala ang mga abiso nito.\n\nPara sa verification ang mga litrato ng ID at ang tax ID mo, at hindi namin itinatabi ang mga ito. Naka-encrypt ang lahat ng data habang ipinapadala, at puwede mong ipabura sa amin ang sa iyo.',
  },
};

export const security = {
  changePin: 'Palitan ang PIN',
  changePinPurpose: 'Ilagay ang kasalukuyan mong PIN para mapalitan ito',
  pinChanged: 'Napalitan ang PIN',
  forgot: 'Nakalimutan ang PIN?',
  reset: 'I-reset ang PIN',
  resetText:
    'Mag-e-email kami ng code, at hihingin ang petsa ng kapanganakan mo at ang number ng ID na ginamit mo sa pag-sign up. Sa susunod na 24 oras, sa mga napadalhan mo na lang puwedeng magpadala. Gagana pa rin ang card mo.',
  sendCode: 'I-email ang code',
  holdTitle: 'Na-reset ang PIN mo',
  holdText:
    'Hanggang {{until, moment}}, sa mga napadalhan mo na lang puwedeng magpadala. Gagana pa rin ang card mo.',
  undo: 'Hindi ako iyon: i-undo',
  undone: 'Naibalik ang dati mong PIN',
  appLock: 'I-lock ang app',
  appLockText: 'Hingin ang mukha, fingerprint o passcode ng phone pagbukas',
  locked: 'Naka-lock ang Family Account',
  unlock: 'I-unlock',
  devices: 'Mga naka-sign in na device',
  unnamedDevice: 'Device na walang pangalan',
  thisDevice: 'Ang device na ito',
  lastUsed: 'Huling ginamit: {{when}}',
  signOutDevice: 'I-sign out ang {{name}}',
};

export const inbox = {
  title: 'Mga abiso',
  unread: 'Mga abiso, may bago',
  new: 'Bago',
  empty: 'Wala pa',
  emptyText: 'Kapag may dumating na pera o may gumamit ng card, dito mo makikita.',
  topics: {
    money: 'Dumarating na pera',
    transfers: 'Mga padala',
    purchases: 'Mga bili at na-decline',
    family: 'Pamilya at mga request',
    identity: 'Verification',
  },
  channels: { push: 'Push', email: 'Email' },
  always: 'Laging ipinapadala ang mga abiso sa seguridad, gaya ng bagong sign-in o napalitang PIN.',
  pushOff: 'Hindi nakakatanggap ng abiso ang phone na ito.',
  turnOn: 'I-on ang mga abiso',
  noPush: 'Sa phone app napupunta ang push. Dito, inbox at email ang matatanggap mo.',
};

export const leaving = {
  title: 'Ipabura ang data',
  about:
    'Isasara nito ang account mo, kakanselahin ang mga card, sasabihan ang pamilya mo, at buburahin ang data mo. Hindi na ito mababawi.',
  keptTitle: 'Ang kailangan naming itabi',
  kept: 'Ayon sa batas, itatabi namin ang pangalan, petsa ng kapanganakan, address at mga record ng pera mo hanggang {{day}}, saka buburahin. Ngayon na mabubura ang lahat ng iba pa. Puwede kang mag-sign up ulit gamit ang parehong email.',
  download: 'I-download ang data ko',
  withdrawFirst: 'Mag-withdraw muna',
  withdrawText:
    'May {{cents, usd}} ang account mo, kasama ang rewards. Ipadala ito sa isa sa mga recipient mo, nang walang fee.',
  sendSomeFirst:
    'May {{cents, usd}} ang account mo, kasama ang rewards. Ipadala muna ang bahagi nito. Walang fee ang huling {{mostCents, usd}}.',
  withdraw: 'I-withdraw ang {{cents, usd}}',
  leaveRemainder: 'Isara nang walang withdraw',
  remainderText:
    'Masyadong maliit ang {{cents, usd}} para tanggapin ng ilang bangko. Sa iyo pa rin ito: itatabi namin, at maibibigay ito ng support sa ibang paraan. Tuluyan nang mabubura ang data mo.',
  setAside: 'Itinabi para sa iyo',
  delete: 'Burahin ang data ko',
  question: 'Burahin lahat?',
  sendAndDelete: 'Ipadala at burahin ang data ko',
  whoGetsIt: 'Sino ang tatanggap?',
  states: {
    requested: 'Na-request',
    processing: 'Sarado na ang account',
    done: 'Nabura na ang data',
  },
  waiting:
    'Hinihintay naming matapos ang mga kasalukuyang padala at bili. Masa-sign out ka kapag nabura na ang data mo.',
  erasing: 'Mabubura ang data mo sa loob ng isang minuto, at masa-sign out ka.',
  farewell: 'Na-sign out ka para mabura ang data mo. Puwede kang mag-sign up ulit kahit kailan.',
  underWay: 'Binubura na ang account mo.',
  seeHow: 'Tingnan ang status',
};
