export const partnerTerms = {
  read: 'Basahin ang terms ng payment partner namin',
  consent:
    'Tinatanggap ko ang mga fee na ito at ang terms ng payment partner, at payag akong tumanggap ng electronic na dokumento.',
};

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
};
