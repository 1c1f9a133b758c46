export { appName } from '../en/everywhere';

export const actions = {
  back: 'Bumalik',
  choose: 'Pumili',
  close: 'Isara',
  continue: 'Magpatuloy',
  copy: 'Kopyahin ang {{label}}',
  copied: 'Nakopya ang {{label}}',
  notCopied: 'Hindi nakopya. Pindutin na lang nang matagal ang text.',
  goBack: 'Hindi, bumalik',
  noMatch: 'Walang tugma sa "{{query}}"',
  save: 'I-save',
  saved: 'Na-save na',
  ok: 'OK',
  search: 'Maghanap',
  tryAgain: 'Subukan ulit',
  discard: {
    label: 'Huwag i-save',
    question: 'Aalis nang hindi nagse-save?',
    consequence: 'Mawawala ang mga binago mo rito.',
    declining: 'Ituloy ang pag-edit',
  },
};

export const connection = {
  loading: 'Naglo-load',
  offline: 'Offline ka.',
  offlineSince: 'Offline ka. Huling update: {{when}}',
  unreachable: 'Hindi maka-connect sa server. I-check ang internet mo at subukan ulit.',
  failed: 'Hindi ito gumana. Subukan ulit.',
  crashed: 'Hindi maipakita ang screen na ito',
  crashedText: 'Kung nagpapadala ka ng pera, tingnan muna ang Activity bago magpadala ulit.',
  unanswered:
    'Hindi namin maabot ang server, kaya hindi namin alam kung natuloy iyon. I-check ang koneksyon mo, at kung walang nagbago, subukan ulit.',
  unknownValue: 'I-update ang app para makita ito',
  unknownNotice: 'Bagong abiso',
  update: 'I-update ang app',
};

export const confirmation = {
  title: 'Ilagay ang PIN mo',
  pin: 'PIN',
  newPin: 'Bagong {{length}}-digit na PIN',
  repeatHint: 'Ayos. I-type ulit para sigurado.',
  repeatPin: 'Ulitin ang PIN',
};

export const account = {
  none: 'Wala ka sa kahit anong account',
  ownText: 'Libre ang sarili mong account, at verified ka na.',
  openOwn: 'Magbukas ng account ko',
  goToOwn: 'Pumunta sa account ko',
  maySpendOnly: 'Hindi ka pa pinapayagang magpadala ng may-ari ng account',
  maySpendOnlyText: 'Magagamit mo pa rin ang card mo.',
  nothingMoreSent: 'Wala nang maipapadala mula rito, at walang ibinawas sa iba pang account.',
  paysFrom: 'Ibabawas sa',
};

export const fees = {
  monthly: 'Buwanang fee',
  perPurchase: 'Bawat bili',
  atmWithdrawal: 'Withdraw sa ATM',
  cashReload: 'Cash in',
  balanceInquiry: 'Pag-check ng balance',
  customerService: 'Customer service',
  inactivity: 'Hindi paggamit',
  send: 'Bawat padala sa ibang bansa',
  notOffered: 'N/A',
  sendInUs: 'Bawat padala sa bangko sa U.S.',
  sendIn: 'Bawat padala sa {{currency}}',
  plasticCard: 'Bawat plastic card',
};
