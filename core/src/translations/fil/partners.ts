export const contacts = {
  email: {
    title: 'I-confirm ang email mo',
    sentTo:
      'Sa bansa mo, kailangan ding i-check ng payment partner namin ang email mo. Nagpadala ito ng code sa {{address}}.',
  },
  phone: {
    title: 'I-confirm ang mobile number mo',
    sentTo: 'Nag-text ng code ang payment partner namin sa {{address}}.',
  },
  changed: 'Nagbago ito, kaya kailangan itong i-check ng payment partner namin gamit ang code.',
  sendCode: 'Ipadala ang code',
};

export const challenge = {
  screen: 'Security check',
  title: 'Ilagay ang code mo',
  enter: 'Ilagay ang code',
  waiting: {
    transfer: 'Hinihintay ng {{amount}} para kay {{name}} ang code mo.',
    deposit: 'Hinihintay ng {{amount}} mula kay {{name}} ang code mo.',
  },
  headline: {
    transfer: 'Para kay {{name}}',
    deposit: 'Mula kay {{name}}',
  },
  how: 'Nagte-text ng code ang payment partner namin bago galawin ang pera mo. Kung wala kang natanggap nitong mga nakaraang minuto, humingi ng bago.',
  another: 'Tama ang code. Kailangan pa ng isa, at kaka-text lang nito sa iyo.',
  accepted: 'Tinanggap ang code',
  overText: 'Kung naubos ang oras, bumalik na sa balance mo ang perang ipapadala mo sana.',
  sentByMember:
    'Si {{name}} ang nagpapadala nito, sa halagang {{cents, usd}} mula sa balance mo. Kailangan ang code mo sa loob ng ilang minuto.',
};

export const railUnavailable = {
  title: 'Hindi ka pa mababayaran sa ganitong paraan',
  text: 'Pumili ng ibang tab.',
  again: 'I-check ulit',
};

export const agreements = {
  title: 'Mga kasunduan',
  providedBy: 'Ang account ay mula sa {{partnerBank}}.',
  kinds: {
    electronic_records: 'Pahintulot sa E-Sign',
    terms: 'Mga Tuntunin ng Serbisyo',
    account: 'Kasunduan sa Account',
    privacy: 'Patakaran sa Privacy',
    card: 'Kasunduan sa Card',
    other: 'Iba pang tuntunin',
  },
  boxes: {
    electronic:
      'Payag akong matanggap sa electronic na paraan ang lahat ng abiso, kasunduan at record.',
    terms:
      'Tinatanggap ko ang mga fee at ang mga tuntunin sa ibaba, at alam ko ang mga patakaran sa privacy.',
    card: 'Tinatanggap ko ang Kasunduan sa Card.',
  },
  acceptedOn: '{{party}} · Tinanggap noong {{day}}',
  accept: 'Tanggapin',
  changed: 'May bago o nagbago sa mga kasunduan mo.',
  review: 'Basahin',
  unchanged: 'Tinanggap na',
};

export const partnerLogin = {
  title: 'Isang security step muna',
  why: 'Sa Europe, kailangang mag-confirm ng na-text na code bago makatanggap ng euro o USDC ang account mo. Tumatagal ito nang mga anim na buwan.',
  start: 'I-text sa akin ang code',
  sent: 'Nag-text ng code ang payment partner namin sa mobile number mo.',
  due: 'Mag-confirm ng na-text na code para patuloy na makatanggap ng euro at USDC.',
  done: 'Walang kailangang code ngayon',
  ownerMust: 'Kailangan munang buksan ng may-ari ng account ang tab na ito at mag-confirm ng code.',
};

export const walletDeclaration = {
  declaration: {
    title: 'Saan galing ito?',
    why: 'Sa Europe, kailangan naming malaman kung kaninong wallet galing ang USDC bago ito maidagdag sa balance mo.',
  },
  wallet_proof: {
    title: 'Patunayang sa iyo ang wallet',
    why: 'May maikling check ang payment partner namin gamit ang camera mo. Darating ang pera pagkatapos.',
  },
  origin: 'Galing ito sa',
  origins: {
    exchange: 'Exchange, gaya ng Coinbase',
    own_wallet: 'Sarili kong wallet',
    someone_else: 'Wallet ng ibang tao',
  },
  names: { exchange: 'Pangalan ng exchange', someone_else: 'Buong pangalan nila' },
  country: 'Saan sila nakatira',
  purpose: 'Sabihin kung saan galing ang bayad na ito',
  open: 'Buksan ang check',
};

export const nameCheck = {
  match: 'Tugma ang pangalan',
  close: 'Medyo iba ang pangalan',
  different: 'Iba ang pangalan sa account na ito',
  heldBy:
    'Kay {{nameAtBank}} ito, pero {{name}} ang naka-save. Puwedeng mawala ang perang naipadala sa maling tao.',
  notShown:
    'Hindi {{name}} ang pangalan sa bangko nila, at hindi nito sinasabi ang tama. Puwedeng mawala ang perang naipadala sa maling tao.',
  accept: 'Siya nga ito',
  atBank: 'Pangalan sa bangko nila',
  acceptNamed: 'Ito ang tamang account ni {{name}}',
};
