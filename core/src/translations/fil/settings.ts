export const settings = {
  title: 'Settings',
  security: 'Seguridad',
  biometrics: 'Mukha o fingerprint',
  biometricsText: 'Mag-confirm gamit ang biometrics sa halip na PIN',
  noBiometrics: 'Wala nito sa device na ito, kaya PIN ang pang-confirm mo',
  biometricsPurpose: 'I-on ang mukha o fingerprint',
  simpleView: 'Simpleng view',
  simpleViewText: 'Malalaking letra, kaunting salita, at walang dolyar na iko-convert',
  profile: 'Profile',
  language: 'Wika',
  deviceLanguage: 'Kapareho ng device',
  profileText: 'Ang pangalan mo ay ayon sa ID mo. Para palitan ito, kontakin ang support.',
  changeEmail: 'Palitan ang email',
  newEmail: 'Bagong email',
  newEmailHint: 'Magpapadala kami roon ng code para masigurong sa iyo ito.',
  emailChanged: 'Napalitan ang email',
  notifications: 'Mga abiso',
  fees: 'Listahan ng fee',
  disclosures: 'Mga dapat malaman',
  signOut: 'Mag-sign out',
  signOutQuestion: 'Mag-sign out at mawala ang na-type mo?',
  signOutLosesDraft:
    'May form kang hindi pa tapos. Mabubura ito sa device na ito kapag nag-sign out ka.',
  showAddress: 'Ipakita ang address at number ko',
  showDetailsPurpose: 'Ipakita sa device na ito ang personal mong detalye',
  changeEmailTo: 'Gamitin ang {{email}} sa pag-sign in mula ngayon',
  contactDetails: 'Address at number',
  changeContactDetails: 'Palitan ang address o number',
  saveContactDetails: 'I-save',
  contactDetailsSaved: 'Na-save ang mga detalye',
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
    text: 'Personal na data: pangalan, petsa ng kapanganakan, nasyonalidad, address, mobile number at email mo. Data sa pera: balance, mga transaksyon at recipient mo. Data ng device: pangalan at wika ng bawat naka-sign in na device, at kung saan ipapadala ang mga notification nito.\n\nSa identity check napupunta ang mga litrato ng ID at tax ID mo, at hindi namin itinatago ang mga iyon. Naka-encrypt ang lahat ng data habang ipinapadala, at puwede mong ipabura ang sa iyo.',
  },
};

export const security = {
  changePin: 'Palitan ang PIN',
  changePinPurpose: 'Ilagay ang kasalukuyan mong PIN para mapalitan ito',
  pinChanged: 'Napalitan ang PIN',
  forgot: 'Nakalimutan ang PIN?',
  reset: 'I-reset ang PIN',
  resetText:
    'Magpapadala kami ng code sa email mo, at hihingin ang petsa ng kapanganakan mo at ang number ng ID na ginamit mo sa pag-sign up.',
  sendCode: 'I-email ang code',
  holdTitle: 'Na-reset ang PIN mo',
  holdText:
    'Hanggang {{until, moment}}, sa mga napadalhan mo na lang puwedeng magpadala, at maghihintay ang iba pang nangangailangan ng PIN. Gagana pa rin ang card na hindi naka-freeze.',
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
  oldPin: 'Ilagay ang luma mong PIN',
  undoPurpose: 'Bawiin ang reset, at i-sign out ang mga device na hindi alam ang PIN na ito',
  resetAfterRejection:
    'Magpapadala kami ng code sa email mo, at hihingin ang petsa ng kapanganakan at ID number mo. I-type ang mga ito ayon sa ID mo.',
  holdList: 'Sa susunod na 24 oras, hindi ka puwedeng:',
  holdItems:
    'Magpadala sa hindi mo pa napadalhan, o magbago ng account ng recipient\nKumuha, magpalit, mag-unfreeze o magpakita ng card, mag-set ng PIN nito, o i-add ito sa wallet\nMag-invite o mag-alis ng miyembro, o magdagdag sa kanya\nGumawa o mag-edit ng plano\nMagbago ng PIN o email, mag-on ng biometrics, o mag-sign out ng ibang device\nMag-download o magbura ng data mo',
  holdSpares: 'Gagana pa rin ang card na hindi naka-freeze, at puwede mo pa rin itong i-freeze.',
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
  always:
    'Laging ipinapadala ang mga security notice, gaya ng bagong sign-in o pinalitang PIN. Ganoon din ang mga statement mo at ang resibo ng bawat padala at deposito, sa email, dahil utos ito ng batas. Kahit naka-off ang parehong switch, napupunta pa rin sa inbox ang topic, na nakamarkang nabasa na.',
  pushOff: 'Hindi nakakatanggap ng abiso ang phone na ito.',
  turnOn: 'I-on ang mga abiso',
  noPush: 'Sa phone app napupunta ang push. Dito, inbox at email ang matatanggap mo.',
  pushFailed: 'Hindi namin ma-on ang mga notification sa phone na ito. Subukan ulit.',
};

export const leaving = {
  title: 'Ipabura ang data',
  closesAccount: 'Isasara rin nito ang account mo',
  about: {
    owner:
      'Maaalis agad ang pamilya mo sa account at makakansela ang lahat ng card, kahit magbago pa ang isip mo. Pagkatapos, isasara ang account mo at buburahin ang data mo. Ilipat muna ang sahod at iba pang direct deposit mo. Kapag sarado na ang account, hindi na ito mababawi.',
    member:
      'Aalisin ka sa account ng pamilya, makakansela ang card mo at buburahin ang data mo. Mananatili sa may-ari ang account at ang pera, at sasabihan siya. Hindi na ito mababawi.',
    nobody: 'Buburahin ang data mo at isa-sign out ka. Hindi na ito mababawi.',
  },
  keptTitle: 'Ang kailangan naming itabi',
  kept: 'Ayon sa batas, itatago namin ang pangalan, petsa ng kapanganakan, address at mga record ng pera mo hanggang {{day}}, saka buburahin. Kasama ang email mo, para masabihan ka kung may dumating na pera. Mabubura na ngayon ang iba pa. Puwede kang mag-sign up ulit gamit ang parehong email.',
  download: 'I-download ang data ko',
  withdrawFirst: 'Mag-withdraw muna',
  withdrawText:
    'May {{cents, usd}} ang account mo, kasama ang rewards. Ipadala ito sa isa sa mga recipient mo, nang walang fee.',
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
  waiting: 'Masa-sign out ka kapag nabura na ang data mo. Hinihintay muna namin ang:',
  willWait: 'Bago maisara ang account, kailangan muna naming hintayin ang:',
  findDeposit: 'Baka may kailangan kang gawin para sa naka-hold na bayad. Tingnan ito sa Activity.',
  erasing: 'Mabubura ang data mo sa loob ng isang minuto, at masa-sign out ka.',
  farewell: 'Na-sign out ka para mabura ang data mo. Puwede kang mag-sign up ulit kahit kailan.',
  underWay: 'Binubura na ang account mo.',
  seeHow: 'Tingnan ang status',
  waitingFor: {
    transfer: 'Pagdating ng isang padala',
    hold: 'Pagsingil sa isang bili gamit ang card',
    deposit: 'Bayad na pending o naka-hold',
    dispute: 'Problemang ini-report mo. Pagkasagot ng support, may 14 na araw ka para sumagot.',
  },
  keep: 'Panatilihin ang account ko',
  keptText:
    'Walang nabura. Hindi kusang babalik ang mga card, plano at miyembro, kaya kumuha ng bagong card at i-invite ulit ang pamilya mo. Nasa balance mo na ngayon ang anumang naipon mo.',
  keptAsMember:
    'Walang nabura. Para makabalik sa account ng pamilya, magpa-invite sa may-ari nito.',
  keptWithPayout:
    'Mananatiling bukas ang account mo, pero nasimulan na ang payout nito. Kung hindi ito makarating, babalik ang pera sa balance mo.',
  thenDelete: 'Pagkatapos, isara ang account at burahin ang data ko',
  waits:
    'Dahil malaki ito, maghihintay nang 48 oras ang payout bago umalis. Puwede mo itong i-cancel hanggang doon.',
  leavesAt: 'Aalis ito sa {{when}}. Kapag kinancel mo ito, mananatiling bukas ang account mo.',
};

export const passkeys = {
  title: 'Mga passkey',
  add: 'Magdagdag ng passkey',
  about: 'Mag-sign in at magkumpirma gamit ang mukha, daliri o screen lock',
  added: 'Naidagdag ang passkey',
  addedOn: 'Idinagdag noong {{day}}',
  remove: 'Alisin',
  removePurpose: 'Alisin ang passkey na idinagdag noong {{day}}',
  use: 'Gumamit ng passkey',
  signIn: 'Mag-sign in gamit ang passkey',
  stillWork: 'Napalitan ang PIN. Gumagana pa ang mga passkey mo, kaya alisin ang hindi sa iyo.',
  exists: 'Nasa device na ito na ang passkey mo',
};
