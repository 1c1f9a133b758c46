export const deputy = {
  title: 'Kahalili',
  text: 'Nakikita ang lahat, sumasagot sa mga request ng pamilya sa loob ng sarili niyang limit, at puwedeng mag-freeze ng card',
  countsForYou: 'Ibabawas sa sarili mong buwanang limit ang ibibigay mo.',
};

export const cover = {
  offer: 'Sagutin ang bill',
  about: 'Kapag sinagot ang bill, hindi mababawasan ang allowance niya.',
  purpose:
    'Payagan si {{name}} na magbayad nang isang beses sa {{reason}}, hanggang {{mostCents, usd}}, sa loob ng 48 oras',
  done: 'Puwede na itong bayaran ni {{name}}',
  toMember:
    'Sagot ni {{owner}} ang {{amount}} sa {{reason}}. Magbayad ulit gamit ang parehong card sa loob ng dalawang araw. Hindi ito ibabawas sa allowance mo.',
  given: 'Mga dagdag at sinagot na bill',
  extra: 'Dagdag para sa buwan',
  by: 'Mula kay {{name}}',
  byYou: 'Mula sa iyo',
  states: { open: 'Sagot hanggang {{until, moment}}', used: 'Bayad na', ended: 'Hindi nagamit' },
  withdraw: 'Bawiin',
  withdrawQuestion: 'Bawiin ang pagsagot sa bill na ito?',
  withdrawText: 'Tatanggihan ulit ang card niya para rito.',
};

export const link = {
  title: 'Bangko o wallet niya',
  offer: 'Payagan siyang ilipat doon ang allowance niya',
  addFirst: 'I-save muna bilang recipient ang bank account o wallet ni {{name}}.',
  label: 'Aling recipient si {{name}}?',
  hint: 'Lalabas ang ipapadala mo roon kasama ng mga binili ni {{name}}, at sasabihan siya pagdating nito.',
  nobody: 'Wala',
  purpose: 'I-link si {{name}} sa {{recipient}}',
  allow: 'Puwedeng maglipat doon',
  allowText:
    'Sa account na ito lang makakapagpadala si {{name}}, sa loob ng limit niya at gamit ang sarili niyang PIN',
  allowPurpose: 'Payagan si {{name}} na ilipat ang allowance niya sa {{recipient}}',
  moveTo: 'Ilipat sa {{place}} ko',
  move: 'Ilipat sa account ko',
  howMuch: 'Magkano',
  uses: 'Mula sa allowance mo',
  figures: 'Tingnan ang palitan',
  tooLittle: '{{amount, money}} ang pinakamababang puwedeng ilipat.',
  tooMuch: 'Kasama ang fee, higit iyan sa puwede mong gastusin ngayon.',
  most: '{{amount, money}} ang pinakamalaking puwedeng ilipat ngayon.',
  ends: 'Kapag na-save, hindi na makakapaglipat si {{name}}.',
  cannotMove: 'Hindi puwedeng maglipat doon',
  useMost: 'Gamitin ang halagang iyon',
  nothingLeft: 'Kulang ang natitira para makapaglipat ngayon.',
  balanceTooLow:
    'Hindi ito kaya ng balance ng pamilya ngayon. Subukan ang mas maliit, o hilingin kay {{name}} na magdagdag ng pera.',
  askToCorrect: 'Kung mali ang mga detalyeng ito, hilingin kay {{name}} na palitan ang mga ito.',
  refused: 'Hindi ito tinanggap ng bangko o wallet mo. Ipa-check ang mga detalye kay {{name}}.',
  cameBack: 'Bumalik ang {{amount, money}}, kasama ang fee.',
  ended: 'Hindi ka makakapaglipat dito ngayon. Hilingin kay {{name}} na payagan ito.',
  headlines: {
    pending: 'Pending',
    processing: 'Papunta na sa iyo',
    completed: 'Natanggap mo na',
    failed: 'Hindi naihatid',
    cancelled: 'Na-cancel, at hindi naipadala',
    returned: 'Bumalik ito',
  },
  moveIt: 'Ilipat',
  moved: 'Papunta na ito',
};

export const urgent = {
  call: 'Tawagan si {{name}}',
  text: 'Aalertuhin agad ang team namin',
  advice:
    'Sabihin kung nasaan ka at ano ang kailangan mo. Kung may nasa panganib, tumawag muna sa emergency number sa lugar ninyo.',
  alerted:
    'Naalerto na ang team namin, at sasagot dito ngayong araw. Kung hindi ka makapaghintay, tawagan kami.',
  callUs: 'Tawagan kami, saanmang bansa',
  common: 'Mga karaniwang tanong',
};

export const questions = {
  declined: {
    question: 'Na-decline ang card ko',
    answer:
      'Walang nabawas na pera. Buksan ang binili sa app na ito para makita kung bakit. Kung lampas ito sa limit mo, nasabihan na namin ang pamilya mo, na puwedeng sumagot agad sa bill. Pagkatapos, magbayad ulit gamit ang parehong card.',
  },
  lost: {
    question: 'Nawala ang card o phone ko',
    answer:
      'I-freeze ang card mo sa app na ito, o ipagawa sa may-ari ng account. Titigil agad ito. Kung hindi mahanap ang card, palitan ito. Kung phone ang nawala, mag-sign in sa iba, at i-sign out ang luma sa Settings.',
  },
  pin: {
    question: 'Nakalimutan ko ang PIN ko',
    answer:
      '4 na numero ang PIN ng card. Buksan ang card mo sa app na ito para magtakda ng bago.\n\n6 na numero ang PIN ng app. Para i-reset ito, kailangan ang email mo, petsa ng kapanganakan at numero ng ID mo.',
    reset: 'I-reset ang PIN ng app',
  },
  late: {
    question: 'Hindi pa dumarating ang pera',
    answer:
      'Buksan ang padala para makita kung nasaan ito, at ang araw na ipinangako namin. Ang malalaking halaga, at ilang bangko, ay naghihintay ng susunod na business day. Kung hindi ito maihatid, babalik ang lahat, pati ang fee.',
  },
  notMine: {
    question: 'Hindi ako ang bumili nito',
    answer:
      'I-freeze muna ang card mo. Pagkatapos, buksan ang binili at i-report ang problema. May 120 araw ka.',
  },
  cash: {
    question: 'Paano ako makakakuha ng cash?',
    answer:
      'Gumamit ng plastic card sa ATM, kasama ang 4-digit PIN nito. Kung mag-alok ang makina na singilin ka sa ibang pera, tanggihan: kadalasang mas lugi ang palitan nito.',
  },
};
