export const notes = {
  note: {
    label: 'Pribado mong note',
    add: 'Maglagay ng note',
    hint: 'Ikaw lang ang nakakakita nito.',
  },
  payer: {
    label: 'Tawag mo sa nagbayad',
    add: 'Pangalanan ang nagbayad',
    hint: 'Lalabas ito sa lahat ng bayad niya, para sa iyo lang.',
  },
};

export const year = {
  summaryOf: 'Buod ng {{year}}',
  about: 'Para sa buwis at visa',
  sections: {
    income: 'Kita',
    otherIn: 'Iba pang pumasok',
    relatives: 'Sa mga kapamilya',
    otherOut: 'Iba pang lumabas',
  },
  rest: '{{number}} iba pa',
  added: 'Mula sa sarili mong bangko',
  credits: 'Mga credit at pagwawasto',
  ownCard: 'Sariling card ng may-ari',
  fees: 'Mga fee',
  saved: 'Inilagay sa alkansiya',
  whoIsFamily:
    'Kapamilya ang mga miyembro, at ang mga recipient na suporta sa pamilya ang layunin. Mababago mo ito sa pag-edit ng recipient.',
  onePage: 'Ang buod na ito (PDF)',
  incomeFile: 'Bawat bayad na natanggap (CSV)',
  supportFile: 'Rekord ng suporta (PDF)',
  supportIn: 'Rekord ng suporta, {{year}}',
  supportText:
    'Ang mga halagang ito, sa U.S. dollar, ay ipinadala mula sa account na ito kay {{name}}, o ginastos gamit ang card niya. Hindi kasama ang mga fee, at ibinawas ang mga refund.',
};

export const yourMoney = {
  title: 'Nasaan ang pera mo',
  holder: {
    title: 'Sino ang may hawak',
    text: 'Hawak ng {{fundsHolder}} ang balance at mga alkansiya, sa isang account para sa may-ari. Hindi bangko ang {{providerName}}. Kami ang nagtatala, at inihahambing namin ito sa tala nila araw-araw.',
  },
  insured: {
    title: 'Naka-insure ito',
    text: 'Nakadeposito ito sa {{insuredAt}}. Kung magsara ang bangkong iyon, sagot ng FDIC ang hanggang 250,000 dolyar para sa may-ari, basta natutugunan ang mga kondisyon nito. Hindi nito sakop ang pagsasara ng {{providerName}} o {{fundsHolder}}.',
  },
  uninsured: {
    title: 'Hindi ito naka-insure',
    text: 'Hindi sagot ng FDIC ang balance na ito. Kung magsara ang {{providerName}} o {{fundsHolder}}, puwedeng mawala ang bahagi o kabuuan nito.',
  },
  death: {
    title: 'Kung pumanaw ang may-ari',
    text: 'Ang pera ay bahagi ng naiwang ari-arian ng may-ari, hindi ng mga miyembro. Makipag-ugnayan sa {{estateContact}}. Ihanda ang death certificate, at ang mga papeles kung sino ang kinatawan ng ari-arian.',
  },
};
