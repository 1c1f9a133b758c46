export const recipients = {
  add: 'Mag-add ng recipient',
  edit: 'I-edit ang recipient',
  editNamed: 'I-edit si {{name}}',
  search: 'Maghanap ng recipient',
  empty: 'I-add ang pinapadalhan mo ng pera.',
  emptyText: 'Sa bangko o wallet sa ibang bansa, o sa anumang bank account sa U.S.',
  payoutType: 'Ipadala sa kanyang',
  payoutTypes: { wallet: 'E-wallet', bank: 'Bangko' },
  clabeBank: 'Bangko: {{bank}}',
  name: 'Buong pangalan sa account',
  nameHint: 'Tinitingnan ito ng bangko, kaya sundin ang spelling nila.',
  nickname: 'Palayaw (opsyonal)',
  country: 'Kung saan siya nakatira',
  doubts: {
    unlisted_bank:
      'Hindi namin kilala ang bangko ng CLABE na ito. I-check ang unang tatlong digit.',
    unusual_length:
      'Kadalasang iba ang haba ng account number sa bangkong ito. I-check ang number.',
  },

  save: 'I-save ang recipient',
  saved: 'Na-save ang recipient',
  confirmChange: 'Ilipat sa {{account}} ang perang para kay {{name}}',
  delete: 'Burahin ang recipient',
  deleteQuestion: 'Burahin si {{name}}?',
  deleteConsequence:
    'Mananatili sa activity mo ang mga dating padala, at darating pa rin ang mga papunta na.',
  deleted: 'Nabura ang recipient',
  correct: 'Itama ang detalye',
  clear: 'I-clear',
  alreadySaved: 'Naka-save na ang account na ito bilang {{name}}.',
  useSaved: 'Gamitin si {{name}}',
  deleteStopsPlans:
    "Kasama si {{name}} sa plano mo, na hindi maipapadala hangga't hindi mo ine-edit.",
  purpose: 'Para saan',
  whereTo: 'Saan ka magpapadala?',
  searchCountries: 'Maghanap ng bansa',
  notServed: 'Hindi pa kami makakapagpadala sa "{{query}}"',
  cryptoWallet: 'Crypto wallet',
  sendTo: 'Ipadala sa',
  theyReceive: 'Matatanggap niya: {{currency}}',
  paste: 'I-paste ang mensahe niya',
  nothingPasted:
    'Wala kaming nakitang account sa kinopya mo. Kopyahin ang mensaheng may detalye niya, o i-type ang mga ito.',
  scan: 'Mag-scan ng QR code',
  noCamera:
    'Hindi namin magamit ang camera. Payagan ito sa settings mo, o i-paste na lang ang address.',
  fields: {
    bankCode: 'Bangko',
    routingNumber: 'Routing number',
    sortCode: 'Sort code',
    ifsc: 'IFSC',
    accountNumber: 'Account number',
    accountType: 'Uri ng account',
    walletProvider: 'Wallet',
    mobile: 'Mobile number',
    clabe: 'CLABE',
    iban: 'IBAN',
    upiId: 'UPI ID',
    network: 'Network',
    walletAddress: 'Wallet address',
    documentType: 'ID niya',
    documentNumber: 'Numero ng ID',
  },
  hints: {
    routingNumber:
      '9 na digit. Kung dalawa ang sa bangko niya, gamitin ang para sa ACH, hindi sa wire.',
    ifsc: '11 letra at digit, mula sa passbook o bank app niya',
    mobile: 'Ang numerong nakarehistro sa account niya',
    clabe: '18 digit. Nasa app ng bangko niya ito, at hindi ito ang numero ng card.',
    iban: 'Nagsisimula ito sa dalawang letra ng bansa.',
    upiId: 'Ganito ang itsura: pangalan@bangko.',
    network: 'Itanong sa kanya kung alin. Sa maling network, puwedeng mawala ang pera.',
    documentNumber: 'Itinutugma ito ng mga bangko sa Colombia sa account.',
  },
  choices: {
    checking: 'Checking',
    savings: 'Savings',
    CC: 'ID ng mamamayan (cédula)',
    CE: 'ID ng dayuhan',
    TI: 'ID ng menor de edad',
    NIT: 'Numero sa buwis (NIT)',
    PP: 'Pasaporte',
  },
};

export const send = {
  to: 'Magpadala kay {{name}}',
  title: 'Padala',
  change: 'Ibahin',
  again: 'Ipadala ulit',
  note: 'Note (opsyonal)',
  noteHint: 'Ikaw lang ang makakakita nito. Wala ito sa resibo, at hindi kasama sa padala.',
  youSend: 'Ipapadala mo',
  theyGet: 'Matatanggap niya',
  available: '{{cents, usd}} ang available',
  maximum: 'Ipadala ang maximum',
  arrival: {
    instant: 'Darating sa ilang segundo',
    business_day: 'Darating ngayon o sa susunod na banking day',
    minutes: 'Darating sa loob ng ilang minuto',
    two_business_days: 'Darating sa loob ng 2 business day',
  },
  figures: {
    amount: 'Halaga ng Padala',
    fees: 'Mga Fee sa Padala',
    total: 'Kabuuan',
    rate: 'Palitan',
    rateValue: '1 USD = {{rate}} {{currency}}',
    toRecipient: 'Kabuuang Matatanggap',
  },
  rateHeld: 'Naka-lock ang palitan nang {{seconds}} s',
  renewing: 'Kinukuha ang bagong palitan…',

  review: 'I-review',
  gets: 'Matatanggap ni {{name}}',
  warnings: {
    first_send: 'Unang padala mo sa account na ito. I-check sa kanya ang number.',
    repeat_send: 'Nagpadala ka na ng parehong halaga rito sa nakaraang 24 oras.',
    wallet_ceiling:
      'Lalampas na sa ₱100,000 ang padala mo sa e-wallet na ito ngayong buwan. Kung lampas iyon sa limit nito, babalik sa iyo ang pera.',
    failed_before:
      'Bumalik ang huli mong padala sa account na ito, dahil sarado ito o mali ang detalye. Malamang na bumalik ulit ito.',
    added_elsewhere:
      'Na-add ang recipient na ito sa ibang device ({{device}}), nang walang PIN mo. Kung hindi ikaw iyon, huwag magpadala.',
    earlier_send_delayed:
      'Naantala ang huli mong padala sa account na ito, at baka dumating pa. Kung magpapadala ka ngayon, baka pareho niyang matanggap.',
  },
  rights:
    'Puwede kang mag-cancel at makuha ang buong refund sa loob ng 30 minuto, maliban kung natanggap na ang pera, na puwedeng ilang segundo lang. Kung mali ang account number, puwedeng mawala ang pera mo.',
  priceChanged: 'Nagbago ang palitan. Walang naipadala.',
  deal: '{{amount}} sa halagang {{cents, usd}}',
  wasAndIs: 'Dati: {{was}}. Ngayon: {{is}}.',
  confirm: 'I-confirm at ipadala',
  amountTo: '{{amount}} kay {{name}}',
  allTogether: 'Lahat-lahat',
  confirmPurpose: 'Ipadala ang {{sends}} sa halagang {{total}}',
  notSent: 'Hindi naipadala',
  safeToRetry:
    'Wala pa kaming record ng padalang ito. Ligtas na mag-confirm ulit. Hindi ito madodoble.',
  unknownOutcome: 'Nawala ang koneksyon, at inaalam namin kung naipadala ito. Hindi ito madodoble.',
  wentThrough: 'Natuloy ang padala mo.',
  earlierInstead: 'Natuloy ang nauna mong padala, kaya hindi na namin ito ipinadala.',
  refusedFor: '{{name}}: {{reason}}',
  cameBack: 'Hindi nakarating ang nauna mong padala.',
  foundText: 'Ito ang noong {{when}}: {{amount}} kay {{name}}.',
  enterAgain: 'Ilagay ang halaga',
  amountChanged: 'Nagbago ang halaga. Walang naipadala.',
  thisIsAnother: 'Naipadala ang naunang transfer. Bago ang nasa ibaba.',
  mayGetLess:
    'Maaaring mas kaunti ang matanggap dahil sa mga fee ng bangko ng tatanggap at mga buwis sa ibang bansa.',
  message: 'Reference para sa kanya',
  messageField: 'Reference para sa kanya (opsyonal)',
  messageHint: 'Kasama ito ng pera, gaya ng para sa upa o bill. Hanggang {{longest}} character.',
  plainMessageHint:
    'Kasama ito ng pera. Hanggang {{longest}} letra at digit. Tinatanggal ng mga bangko ang espasyo at bantas.',
  cannotBeUndone:
    'Hindi na ito mababawi. Suriin ang address, at kung tumatanggap ito ng USDC sa {{network}}.',
  checkNumber: 'Kung mali ang mga detalye, puwedeng mawala ang pera mo.',
  toOwn: 'Sa sarili mong account, {{name}}',
};

const laterStates = {
  processing: 'Pinoproseso',
  completed: 'Natanggap na',
  failed: 'Hindi natuloy',
  cancelled: 'Na-cancel',
  returned: 'Ibinalik',
};

export const transfer = {
  title: 'Padala',
  recipient: 'Tatanggap',
  dateAvailable: 'Petsang Makukuha',
  states: { pending: 'Pending', ...laterStates, delayed: 'Naantala' },
  steps: { pending: 'Na-confirm', ...laterStates },
  headlines: {
    pending: 'Pending, para kay {{name}}',
    processing: 'Papunta na kay {{name}}',
    completed: 'Natanggap na ni {{name}}',
    failed: 'Hindi nakarating kay {{name}}',
    cancelled: 'Na-cancel, at hindi naipadala kay {{name}}',
    returned: 'Bumalik mula kay {{name}}',
  },
  failures: {
    account_not_found:
      'Hindi makita ng bangko o e-wallet niya ang account. I-check sa kanya ang number.',
    account_closed: 'Sarado na ang account na iyon. Humingi sa kanya ng iba.',
    name_mismatch: 'Hindi tugma ang pangalan sa account. I-check sa kanya ang spelling.',
    recipient_limit:
      'Hindi kaya ng account niya ang ganito kalaki ngayon. Bawasan, o sumubok ng ibang account.',
    not_started: 'Hindi nakasagot sa oras ang payment partner namin. Puwede mo itong ipadala ulit.',
    other: 'Hindi ito tinanggap ng bangko o e-wallet niya. I-check sa kanya ang detalye.',
    price_moved: 'Biglang nagbago ang palitan bago ito makaalis. Puwede mo itong ipadala ulit.',
    not_authorized:
      'Hindi nailagay sa oras ang code na na-text sa may-ari ng account. Puwede mo itong ipadala ulit.',
    our_fault:
      'Hindi ito naipadala dahil sa problema sa panig namin. Pasensya na. Puwede mo itong ipadala ulit.',
    declined:
      'Tinanggihan ng payment partner namin o ng bangko nila ang padalang ito. Hindi makakatulong kung uulitin, kaya kontakin ang support.',
    agreements_needed:
      'Kailangan munang tanggapin ng may-ari ng account ang bagong terms ng payment partner namin, sa Settings, sa Mga kasunduan.',
    sender_unverified:
      'Kailangan munang i-check ulit ng payment partner namin ang pagkakakilanlan ng may-ari ng account. Kontakin ang support para dito.',
    stopped:
      'Itinigil namin ito para protektahan ang account mo. Kontakin ang support bago ito ipadala ulit.',
  },
  refunded: 'Naibalik sa balance mo ang {{amount, money}}, kasama ang fee.',
  cancel: 'I-cancel ang padala',
  cancelling: 'Kina-cancel…',
  cancellingText:
    'Naipasa na namin ito, kaya baka makarating pa rin. Kung hindi, ibabalik sa iyo ang lahat.',
  stopThroughSupport:
    'Para ma-cancel ito, sabihin sa support sa loob ng 30 minuto mula nang ipadala.',
  deliveredAfterRefund:
    'Naihatid ito ng payment partner namin matapos naming ibalik sa iyo ang {{cents, usd}}. Huwag itong ipadala ulit.',
  awaitsOwnersCode:
    'Hinihintay nitong maglagay ng security code ang may-ari ng account. Nasabihan na namin siya. Kung hindi niya ito magawa sa loob ng ilang minuto, ibabalik ang pera.',
  tooLateToCancel: 'Nakaalis na ito nang mag-cancel ka.',
  delayed: 'Mas matagal ito kaysa dapat.',
  getHelp: 'Humingi ng tulong',
  delayedText:
    'Hindi pa ito naihahatid ng payment partner namin, at patuloy kaming nagtatanong. Huwag itong ipadala ulit. Kung hindi makarating, ibabalik sa iyo ang lahat, kasama ang fee.',
  stopWhenDelayed:
    'Para ma-cancel ito, magsabi sa support. Naipasa na namin ito, kaya kailangan nila itong ipabalik.',
  delayedByUs:
    'Nasa panig namin ang problema, at inaayos na namin ito. Kung hindi pa ito naipapadala pagdating ng {{until, moment}}, ibabalik ang lahat, kasama ang fee. Puwede mo rin itong i-cancel ngayon.',
  bankReference: 'Tracking number ng bangko',
  speiKey: 'Pang-track (clave de rastreo)',
  inReview: 'Tinitiyak naming ikaw talaga ito.',
  inReviewText:
    'Naabisuhan na ang team namin, at baka tawagan ka nila. Kung hindi pa ito umaalis pagsapit ng {{until, moment}}, ibabalik ang lahat, kasama ang bayad. Puwede mo rin itong kanselahin ngayon.',
};

export const purposes = {
  family_support: 'Suporta sa pamilya',
  self: 'Sarili kong account',
  goods_or_services: 'Produkto o serbisyo',
  bills: 'Upa o mga bayarin',
  education: 'Pag-aaral o tuition',
  medical: 'Gastos sa pagpapagamot',
  gift: 'Regalo',
  loan: 'Bayad sa utang',
  property: 'Pagbili ng bahay o lupa',
  tax: 'Buwis',
  travel: 'Biyahe',
  salary: 'Suweldo',
  donation: 'Donasyon',
  other: 'Iba pa',
};

export const currencies = {
  PHP: { name: 'Piso ng Pilipinas', in: 'Sa piso' },
  MXN: { name: 'Peso ng Mexico', in: 'Sa peso' },
  EUR: { name: 'Euro', in: 'Sa euro' },
  USD: { name: 'Dolyar ng U.S.', in: 'Sa dolyar' },
  USDC: { name: 'USDC', in: 'Sa USDC' },
  INR: { name: 'Rupee ng India', in: 'Sa rupee' },
  GTQ: { name: 'Quetzal', in: 'Sa quetzal' },
  COP: { name: 'Peso ng Colombia', in: 'Sa peso' },
  GBP: { name: 'Pound', in: 'Sa pound' },
  VND: { name: 'Dong ng Vietnam', in: 'Sa dong' },
};

export const price = {
  title: 'Presyo ngayon',
  note: 'Wala na kaming ibang singil. Nagbabago ang rate sa maghapon, at makikita mo ang eksaktong presyo bago ka magpadala.',
};

export const tracking = {
  share: 'Mag-share ng tracking link',
  shareText: 'Masusubaybayan ito ni {{name}} kahit walang app',
  link: 'Link',
  switchOff: 'I-off ang link',
  switchedOff: 'Hindi na gumagana ang link',
  title: 'Subaybayan ang padala',
  from: 'Nagpadala sa iyo si {{name}} ng',
  states: {
    pending: 'Ipinapadala na',
    processing: 'Papunta na',
    delayed: 'Naantala',
    completed: 'Naihatid na',
    failed: 'Hindi naihatid',
    cancelled: 'Kinansela',
    returned: 'Ibinalik',
  },
  toAccount: 'Sa account na nagtatapos sa {{lastFour}}',
  expectedBy: 'Inaasahan pagsapit ng {{day}}',
  arrivedOn: 'Dumating noong {{day}}',
  delayedText: 'Mas matagal ito kaysa dapat. Nasabihan na si {{name}}.',
  wentBack: 'Bumalik ang pera kay {{name}}.',
  checkAgain: 'Tingnan ulit',
  gone: 'Hindi na gumagana ang link na ito',
  goneText: 'Humingi ng bago sa nagpadala.',
  neverAsk: 'Hindi mo kailangang magbayad o magbigay ng code para matanggap ang perang ito.',
};
