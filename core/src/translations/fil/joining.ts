export const signIn = {
  headline: 'Isang account para sa buong pamilya',
  promises: {
    rewards: { title: 'Kumita ng 3% na rewards', text: 'Sa buong balance mo, buwan-buwan' },
    card: {
      title: 'Card para sa pamilya sa ibang bansa',
      text: 'Isang balance, may limit ang bawat isa',
    },
    receive: { title: 'Sumahod sa U.S. dollars', text: 'Sa ACH, wire, SEPA, SPEI o USDC, libre' },
    send: {
      title: 'Magpadala ng pera sa pamilya',
      text: 'Sa e-wallet at bangko, kadalasan ilang segundo lang',
    },
  },
  notABank: 'Hindi bangko ang Family Account. Maaaring may mga fee.',
  email: 'Email',
  emailHint: 'Bago ka man o hindi, mag-e-email kami ng code. Walang password.',
  haveCode: 'May code na ako',
  otherEmail: 'Gumamit ng ibang email',
  checkEmail: 'I-check ang email mo',
  sentTo: 'Nagpadala kami ng code sa {{email}}. Gagana ito nang 10 minuto.',
  code: '6-digit na code',
  resend: 'Magpadala ng bagong code',
  resent: 'Naipadala ang bagong code',
  elsewhere: 'May kaka-sign in lang sa account mo sa ibang device.',
  codeUsedUp:
    'Sobra na ang maling subok sa code na iyan, kaya hindi na ito gagana. Humingi ng bago.',
  welcomeBack: 'Maligayang pagbabalik',
  renewText: 'Medyo matagal na. I-type ang 6-digit PIN mo para magpatuloy.',
  useEmail: 'Mag-sign in na lang sa email',
  long: {
    ask: 'Padalhan ako ng mas mahabang code',
    text: 'Gamitin ang 16-digit na code sa email mo. Isa lang ang ipinapadala namin kada 20 minuto, kaya baka nandoon na ito.',
    code: '16-digit na code',
    digits: 'I-type ang lahat ng 16 na digit.',
  },
};

export const onboarding = {
  step: 'Step {{step}} sa {{steps}}',
  details: {
    title: 'Tungkol sa iyo',
    why: 'Kailangan ka muna naming i-verify bago namin mahawakan ang pera mo. Ihanda ang ID mo.',
    legalName: 'Buong legal na pangalan',
    dob: 'Petsa ng kapanganakan',
    month: 'Buwan',
    day: 'Araw',
    year: 'Taon',
    address: 'Address ng bahay',
    country: 'Bansa',
    line1: 'Numero at kalye',
    line2: 'Unit o barangay (opsyonal)',
    city: 'Lungsod o bayan',
    state: 'State',
    region: 'State o probinsya (opsyonal)',
    zip: 'ZIP code',
    postalCode: 'Postal code',
    ssn: 'SSN o ITIN',
    taxId: 'Tax ID',
    taxIdHint: 'Para ito sa verification. Hindi namin ito itinatabi.',
    givenName: 'Pangalan at middle name',
    familyName: 'Apelyido',
    familyNameHint: 'Iwanang blangko lang kung iisa ang pangalan sa ID mo.',
    nationality: 'Nasyonalidad',
    phone: 'Mobile number',
    localTaxId: 'Tax ID ({{name}})',
    useSsn: 'Gamitin na lang ang U.S. SSN o ITIN ko',
    withoutTaxId: {
      label: 'Magpatuloy nang wala ito',
      question: 'Huwag ilagay ang tax ID mo?',
      consequence:
        'Malamang na hihingin ito ng identity check bago mabuksan ang account mo. Puwede mo itong idagdag sa oras na iyon.',
    },
  },
  fees: {
    title: 'Magkano ang bayad',
    why: 'Ito na ang lahat ng fee namin. Libre ang pagtanggap ng pera.',
    howMoneyLeaves:
      'Nasa U.S. dollars ang balance mo. Lumalabas ang pera sa card, o kapag ipinadala o winithdraw mo ito. Ang {{providerName}} ay hindi bangko.',
  },
  document: {
    title: 'Ang ID mo',
    why: 'Para sa verification ang mga litrato. Hindi namin itinatabi ang mga ito.',
    type: 'Uri ng ID',
    types: {
      passport: 'Passport',
      drivers_license: "Driver's license",
      national_id: 'National ID',
      residence_permit: 'Residence permit',
    },
    number: 'ID number',
    take: 'I-tap para kunan',
    retake: 'I-tap para ulitin',
    issuingCountry: 'Bansang nag-isyu',
    taxIdAgain: 'Hindi namin ito itinatago, kaya pakilagay ulit.',
    again:
      'Para sa seguridad mo, hindi sine-save ng device na ito ang numero at mga litrato ng ID mo. Pakilagay ulit.',
    inPhilippines:
      "National ID ang PhilSys card (PhilID). Wala sa listahan ng partner namin ang UMID, senior citizen, postal o voter's ID.",
  },
  photos: {
    frontPhoto: {
      title: 'Harap ng ID mo',
      how: 'Ipakita ang side na may litrato mo, kita ang apat na sulok at walang silaw.',
    },
    backPhoto: { title: 'Likod ng ID mo', how: 'Baligtarin ito, at ipakita ang apat na sulok.' },
    selfie: {
      title: 'Selfie',
      how: 'Tumingin sa camera sa maliwanag na lugar, nang walang sumbrero o shades.',
    },
    proofPhoto: {
      title: 'Litrato ng dokumento',
      how: 'Ipakita ang buong pahina, kasama ang pangalan mo, address at petsa.',
    },
  },
  camera: {
    take: 'Kunan',
    notReady: 'Hindi pa handa ang camera. Kunan ulit.',
    library: 'Pumili sa gallery',
    denied: 'Hindi namin magamit ang camera',
    deniedText: 'Pumili na lang ng litrato sa gallery, o payagan ang camera sa settings.',
    openSettings: 'Buksan ang settings',
    allowInBrowser: 'Payagan ang camera',
    allowInBrowserText:
      'I-tap ang icon sa tabi ng address ng page na ito, buksan ang site settings, at payagan ang camera. Pagkatapos, bumalik at i-tap ulit ang litrato.',
    unreadable:
      'Hindi mabuksan ng device na ito ang litrato. May mga browser na hindi nakakabasa ng HEIC: pumili ng JPEG o PNG, o gamitin ang camera.',
  },
  pin: {
    title: 'Pumili ng PIN',
    why: 'Ito ang pang-confirm sa bawat padala, kaya walang makakagalaw ng pera mo gamit lang ang email mo.',
  },
  summary: {
    title: 'I-check at i-submit',
    why: 'Dapat eksaktong tugma ang mga ito sa ID mo.',
    changeDetails: 'Baguhin ang mga detalye ko',
    changeId: 'Baguhin ang ID o mga litrato ko',
    submit: 'I-submit',
    notGiven: 'Hindi ibinigay',
    endingIn: 'Nagtatapos sa {{last4}}',
    purpose: 'Ipadala ang mga detalyeng ito para sa identity check',
  },
  agreements: {
    title: 'Mga kasunduan',
    why: 'I-tap ang alinman para basahin. Makikita pa rin ang mga ito sa Settings.',
  },
};

export const verification = {
  title: 'Verification',
  pendingText: 'Kadalasan ilang minuto lang ito. Mag-e-email kami kapag tapos na.',
  approved: 'Approved ka na',
  approvedText: {
    owner: 'Bukas na ang account mo. Magdagdag ng pera para makapagpadala.',
    member: 'Kasama ka na sa account ni {{name}}. Kunin ang card mo sa Home para makabili na.',
  },
  rejected: 'Hindi ka namin ma-verify',
  goHome: 'Pumunta sa Home',
  fix: {
    document_unreadable:
      'Hindi mabasa ang ID mo. Kunan ulit sa maliwanag na lugar, kita ang apat na sulok.',
    document_expired: 'Expired na ang ID mo. Gumamit ng valid pa.',
    selfie_mismatch:
      'Hindi tugma ang selfie mo sa ID. Kunan ulit sa maliwanag na lugar, nang walang sumbrero o shades.',
    details_mismatch:
      'Hindi tugma ang detalye mo sa ID. I-check ang pangalan, petsa ng kapanganakan at ID number.',
    other: 'I-check kung tugma ang detalye mo sa ID, o sumubok ng ibang ID.',
    details_missing: 'May kulang o kailangang tingnan ulit bago matapos ang check.',
    refused:
      'Hindi ka mabibigyan ng account ng payment partner namin, at hindi ito magbabago kahit ulitin. Kung sa tingin mo ay mali ito, kontakin ang support.',
  },
  moneyTitle: 'Sa iyo pa rin ang balance mong {{cents, usd}}',
  moneyText:
    'Sa ngayon, walang sinuman sa account mo ang makakagastos o makakapagpadala nito. Matutulungan ka ng support sa check, o sa pagkuha ng pera mo.',
  pinFirst: 'Ilagay ang PIN mo, at ilalagay namin ang mga sinagot mo dati.',
  incomplete: 'May kailangan pa kami',
  reviewerSays: 'Sabi ng nag-review',
  more: {
    title: 'Kaunti pa',
    proofKind: 'Patunay ng address',
    proofHint: 'Dapat nakapangalan sa iyo, at mula sa nakaraang 3 buwan.',
    proofs: {
      utility_bill: 'Bill sa kuryente, tubig o telepono',
      bank_statement: 'Bank statement',
      lease: 'Kontrata sa upa',
      tax_return: 'Tax return',
    },
    cannot: 'Wala ako nito',
  },
};
