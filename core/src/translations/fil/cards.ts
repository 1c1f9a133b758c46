export const plastic = {
  title: 'Plastic card',
  get: 'Kumuha ng plastic card',
  pitch: 'Para sa tindahan at ATM',
  about:
    'Card na madadala mo, para sa tindahan at ATM. Ipapadala ito sa koreo, na puwedeng abutin ng ilang linggo sa ibang bansa.',
  none: 'Wala kang plastic card',
  where: 'Saan namin ito ipapadala?',
  orderFor: 'I-order sa halagang {{fee}}',
  orderPurpose: 'Magpadala ng plastic card sa {{street}}, {{city}}, sa halagang {{fee}}',
  deliveries: { being_made: 'Ginagawa pa', shipped: 'Parating na' },
  meanwhile: 'Gumagana pa rin ang card sa app habang naghihintay.',
  oldOneWorks: 'Hintaying hawak mo na ang bagong card. Kapag in-activate ito, titigil ang luma.',
  endingIn: 'Plastic card na nagtatapos sa {{last4}}',
  mailedTo: 'Ipapadala sa',
  tracking: 'Tracking number',
  itCame: 'Dumating na',
  last4: 'Huling 4 na numero',
  last4Hint: 'Pagdating ng card, i-type ang dulo ng mahabang numero nito.',
  activate: 'I-activate ang card',
  ready: 'Aktibo na ang card mo',
  needsPin: 'Pumili na ng 4-digit PIN nito.',
  dailyCash: 'Cash sa loob ng 24 oras, hanggang',
  cashText: 'Kasama sa buwanang limit ang cash, pati ang fee na idinadagdag ng ATM.',
  lost: 'Nawala, ninakaw o sira',
  lostQuestion: 'Kanselahin ang plastic card na ito?',
  cancel: 'Kanselahin ang card na ito',
  lostText: 'Hindi na ito gagana kailanman. {{fee}} ang bago.',
  tooDear: '{{fee}} ang plastic card, higit sa puwede mong gastusin ngayon.',
};

export const approval = {
  title: 'Ikaw ba ito?',
  purchase: 'Magbayad ng {{amount}} online sa {{merchant}}',
  saveCard: 'Payagan ang {{merchant}} na gamitin ang card mo online',
  warning: 'Sumagot bago mag-{{time}}. Kung may tumatawag na nagpapa-apruba nito, tanggihan.',
  yes: 'Aprubahan',
  no: 'Tanggihan',
  approved: 'Aprubado na. Bumalik sa tindahan para tapusin.',
  refused: 'Tinanggihan. Kung hindi ikaw ang nagbabayad, palitan ang card mo.',
};

export const dispute = {
  states: {
    waiting: 'Irereklamo namin ito kapag siningil na ng tindahan',
    filed: 'Inireklamo na namin ito',
    won: 'Nanalo ka sa reklamong ito',
    lost: 'Hindi ito binawi ng card network',
    refunded: 'Bumalik na ang perang ito',
    stalled: 'Kami mismo ang nagsusuri nito',
  },
  credited:
    'Nasa balance muna ang {{amount}} habang wala pang desisyon. Kung mananatili ang singil, sasabihan ka namin bago ito bawiin.',
  creditBy: 'Kung wala pang desisyon sa {{day}}, ibabalik muna sa iyo ang pera.',
  takenBackOn: 'Babawiin namin ang pansamantalang {{amount}} sa {{day}}.',
  kept: 'Nasa balance na ulit ang pera, at hindi na ito babawiin.',
  once: 'Sarado na ang reklamo. Ang refund ang kapalit ng anumang pansamantalang credit.',
  stands: 'Mananatili ang singil. Sumulat sa amin kung gusto mong malaman kung bakit.',
  shouldBe: 'Ang dapat na halaga',
};

export const extra = {
  give: 'Magbigay ng dagdag',
  amount: 'Dagdag para kay {{name}}',
  hint: 'Para sa buwang ito lang',
  purpose: 'Magdagdag ng {{amount}} para kay {{name}}, ngayong buwan lang',
  given: 'May dagdag na {{amount}} si {{name}} ngayong buwan',
};

export const categories = {
  groceries: 'Grocery',
  health: 'Kalusugan',
  eating_out: 'Kain sa labas',
  transport: 'Pamasahe at gas',
  travel: 'Biyahe',
  bills: 'Mga bill',
  education: 'Paaralan',
  cash: 'Cash',
  gambling: 'Sugal',
  money_transfer: 'Serbisyo sa pera',
  shopping: 'Pamimili',
  other: 'Iba pa',
};
